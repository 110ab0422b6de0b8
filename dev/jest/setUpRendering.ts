import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

// Imported by every suite that renders the app. With fake timers, animations, list batches and snackbars advance only
// inside Testing Library's own waits, so a result never depends on the machine's speed.
jest.useFakeTimers({ now: new Date('2027-01-15T03:00:00Z') });

// In fake milliseconds. It covers a sheet that opens after another has closed.
configure({ asyncUtilTimeout: 2000 });

// TanStack Query notifies components from a timer, outside the test's own act() scopes.
notifyManager.setNotifyFunction((notify) => act(notify));
