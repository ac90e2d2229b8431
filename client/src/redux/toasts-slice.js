import { createSlice, nanoid } from '@reduxjs/toolkit';

import { sessionEnded } from './actions';

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [],
  reducers: {
    showToast: {
      prepare: ({ message, tone = 'info' }) => ({ payload: { id: nanoid(), message, tone } }),
      reducer: (toasts, { payload }) => [
        ...toasts.filter(({ message }) => message !== payload.message),
        payload,
      ],
    },
    dismissToast: (toasts, { payload: toastId }) => toasts.filter(({ id }) => id !== toastId),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => []),
});

export const { showToast, dismissToast } = toastsSlice.actions;
