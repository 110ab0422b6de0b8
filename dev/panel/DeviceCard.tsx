import type { ReactElement } from 'react';
import { getDeviceSetting, setDeviceSetting } from '../preview/deviceSettings';
import type { PreviewControls } from '../preview/previewControls';

interface DeviceCardProps {
  controls: PreviewControls;
  isSmallPhone: boolean;
  onSmallPhoneChange(isSmallPhone: boolean): void;
  onRestart(): void;
}

interface ToggleProps {
  label: string;
  defaultChecked: boolean;
  onChange(isChecked: boolean): void;
}

function Toggle({ label, defaultChecked, onChange }: ToggleProps): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" defaultChecked={defaultChecked} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

export function DeviceCard({ controls, isSmallPhone, onSmallPhoneChange, onRestart }: DeviceCardProps): ReactElement {
  return (
    <section>
      <h2>Phone</h2>
      <Toggle label="Offline" defaultChecked={getDeviceSetting('isOffline')} onChange={controls.setOffline} />
      <Toggle
        label="Deny camera and photos"
        defaultChecked={getDeviceSetting('isMediaDenied')}
        onChange={(isChecked) => setDeviceSetting('isMediaDenied', isChecked)}
      />
      <Toggle
        label="No Google Maps key"
        defaultChecked={getDeviceSetting('isMapUnavailable')}
        onChange={(isChecked) => {
          setDeviceSetting('isMapUnavailable', isChecked);
          onRestart();
        }}
      />
      <Toggle label="Small screen (360 × 640)" defaultChecked={isSmallPhone} onChange={onSmallPhoneChange} />
      <div className="buttons">
        <button onClick={onRestart}>Restart app</button>
      </div>
    </section>
  );
}
