import { listAllowedActions } from '../../domain/status-machine.js';
import type { AccessibleDispatch } from './access.js';
import type { DispatchAction } from './schemas.js';
import { DISPATCH_MACHINE, isDispatchActive } from './status.js';

export function listDispatchActions(
  dispatch: AccessibleDispatch,
  { today, hasPendingRevision }: { today: string; hasPendingRevision: boolean },
): DispatchAction[] {
  const { status, actors } = dispatch;
  const transitions = listAllowedActions(DISPATCH_MACHINE, status, actors);
  const isRequester = actors.includes('requester');
  const isSupplier = actors.includes('supplier');
  const canRevise = (isRequester || isSupplier) && isDispatchActive(dispatch) && !hasPendingRevision;

  const conditions: [DispatchAction, boolean][] = [
    ['cancel', transitions.includes('cancel') && today < dispatch.startDate],
    ['finishEarly', transitions.includes('finishEarly') && today >= dispatch.startDate],
    ['revise', canRevise],
    ['changeStartDate', canRevise && status === 'scheduled'],
    ['changeOperator', canRevise && isSupplier],
    ['editWorkDetails', isRequester && status !== 'cancelled'],
    ['requestAgain', isRequester && !isDispatchActive(dispatch)],
  ];
  return conditions.filter(([, isAllowed]) => isAllowed).map(([action]) => action);
}
