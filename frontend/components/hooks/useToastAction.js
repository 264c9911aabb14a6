import { describeError } from '../../domain/errors';
import { showToast } from '../ToastHost';
import { useAction } from './useAction';

/** Like useAction, for a control with no room for an inline error: a failure becomes a toast. */
export function useToastAction(action) {
  return useAction((...args) => action(...args).catch((error) => showToast(describeError(error))));
}
