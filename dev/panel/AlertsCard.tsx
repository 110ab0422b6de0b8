import { useSyncExternalStore, type ReactElement } from 'react';
import type { PreviewControls } from '../preview/previewControls';

export function AlertsCard({ controls }: { controls: PreviewControls }): ReactElement {
  const { notifications, backgroundFetch } = controls;
  const displayed = useSyncExternalStore(notifications.changes.subscribe, () => notifications.displayed);
  const scheduled = useSyncExternalStore(notifications.changes.subscribe, () => notifications.scheduled);

  return (
    <section>
      <h2>Alerts</h2>
      <div className="list">
        {displayed.map((notification) => (
          <button key={notification.id} className="row" onClick={() => notifications.pressNotification(notification)}>
            <strong>{notification.title}</strong>
            <span>{notification.body}</span>
          </button>
        ))}
      </div>
      <p>
        {displayed.length} raised, {scheduled.length} scheduled
      </p>
      <div className="buttons">
        <button onClick={() => void backgroundFetch.runTask()}>Run background fetch</button>
      </div>
    </section>
  );
}
