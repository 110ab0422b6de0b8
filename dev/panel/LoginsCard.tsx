import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { PreviewControls } from '../preview/previewControls';
import { devApi, type TestLogin } from './devApi';

export function LoginsCard({ controls }: { controls: PreviewControls }): ReactElement {
  const { data: logins } = useQuery({ queryKey: ['logins'], queryFn: devApi.listLogins });
  const signIn = useMutation({ mutationFn: (login: TestLogin) => controls.signIn(login.email, login.password) });

  return (
    <section>
      <h2>Test logins</h2>
      {!logins && <p>Waiting for the server…</p>}
      {logins?.map((login) => (
        <button key={login.email} className="row" disabled={signIn.isPending} onClick={() => signIn.mutate(login)}>
          <strong>Sign in as {login.roles.join(', ')}</strong>
          <span>
            {login.displayName} · {login.companyName}
          </span>
        </button>
      ))}
      {signIn.error && <p role="alert">Sign-in failed: {signIn.error.message}</p>}
    </section>
  );
}
