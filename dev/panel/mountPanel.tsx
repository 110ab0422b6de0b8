import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { PreviewPage } from './PreviewPage';
import './panel.css';

export function mountPanel(container: HTMLElement): void {
  // The server takes longer to start than the preview, so the panel keeps retrying.
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: true, retryDelay: 1000 } } });
  createRoot(container).render(
    <QueryClientProvider client={queryClient}>
      <PreviewPage />
    </QueryClientProvider>,
  );
}
