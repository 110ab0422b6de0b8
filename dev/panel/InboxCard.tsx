import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { PreviewControls } from '../preview/previewControls';
import { devApi } from './devApi';

const URL_PATTERN = /((?:https?|jangbiro):\/\/\S+)/;

function MessageText({ text, controls }: { text: string; controls: PreviewControls }): ReactElement {
  return (
    <pre>
      {text.split(URL_PATTERN).map((part, index) => {
        if (!URL_PATTERN.test(part)) return part;
        return part.startsWith('jangbiro:') ? (
          <a key={index} href="#" onClick={() => controls.openUrl(part)}>
            {part}
          </a>
        ) : (
          <a key={index} href={part} target="_blank" rel="noreferrer">
            {part}
          </a>
        );
      })}
    </pre>
  );
}

export function InboxCard({ controls }: { controls: PreviewControls }): ReactElement {
  const { data: messages = [] } = useQuery({
    queryKey: ['inbox'],
    queryFn: devApi.listMessages,
    refetchInterval: 3000,
  });

  return (
    <section className="wide">
      <h2>Mail inbox</h2>
      {messages.length === 0 && <p>Mail that the server sends appears here.</p>}
      {messages.map(({ to, subject, text, receivedAt }) => (
        <details key={receivedAt + to + subject}>
          <summary className="row">
            <strong>{subject}</strong>
            <span>{to}</span>
          </summary>
          <MessageText text={text} controls={controls} />
        </details>
      ))}
    </section>
  );
}
