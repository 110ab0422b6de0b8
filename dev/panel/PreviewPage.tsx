import { useEffect, useRef, useState, type ReactElement } from 'react';
import { PREVIEW_READY_MESSAGE, type PreviewControls } from '../preview/previewControls';
import { AlertsCard } from './AlertsCard';
import { ClockCard } from './ClockCard';
import { DeviceCard } from './DeviceCard';
import { InboxCard } from './InboxCard';
import { LoginsCard } from './LoginsCard';

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<PreviewControls>();
  const [isSmallPhone, setIsSmallPhone] = useState(false);

  useEffect(() => {
    function handleMessage({ data }: MessageEvent): void {
      if (data === PREVIEW_READY_MESSAGE) setControls(frameRef.current?.contentWindow?.previewControls);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <div className="preview-page">
      <iframe ref={frameRef} title="Jangbiro" src="/?systemBars" className={isSmallPhone ? 'phone small' : 'phone'} />
      <aside aria-label="Development panel">
        <header>
          <h1>장비로 Jangbiro</h1>
          <p>Development preview. This panel is not part of the app.</p>
        </header>
        {controls && (
          <div className="cards">
            <LoginsCard controls={controls} />
            <DeviceCard
              controls={controls}
              isSmallPhone={isSmallPhone}
              onSmallPhoneChange={setIsSmallPhone}
              onRestart={() => frameRef.current?.contentWindow?.location.reload()}
            />
            <ClockCard controls={controls} />
            <AlertsCard controls={controls} />
            <InboxCard controls={controls} />
          </div>
        )}
      </aside>
    </div>
  );
}
