import { createAction, createListenerMiddleware } from '@reduxjs/toolkit';

import { api } from '@/api/generated/api';
import { getErrorMessage } from '@/i18n/errorMessage';

import type { AppDispatch, AppThunk } from './thunks';
import { showToast } from './toast';

export interface SavableResource {
  type: 'productReport' | 'plan';
  id: string;
}

export function setResourceSaved(
  { type, id }: SavableResource,
  isSaved: boolean,
): AppThunk<Promise<{ error?: unknown }>> {
  const { updatePlan, updateProductReport } = api.endpoints;
  const options = { track: false };
  return type === 'plan'
    ? updatePlan.initiate({ planId: id, planUpdate: { isSaved } }, options)
    : updateProductReport.initiate({ reportId: id, productReportUpdate: { isSaved } }, options);
}

/** A toast's Undo action, which must be serializable. `unsaveUndoListener` sends the request. */
export const unsaveUndone = createAction<SavableResource>('savedResources/unsaveUndone');

export const unsaveUndoListener = createListenerMiddleware<unknown, AppDispatch>();

unsaveUndoListener.startListening({
  actionCreator: unsaveUndone,
  async effect(undoAction, { dispatch }) {
    const { error } = await dispatch(setResourceSaved(undoAction.payload, true));
    if (error) dispatch(showToast({ message: getErrorMessage(error), undoAction }));
  },
});
