import { createSlice } from '@reduxjs/toolkit';

export const backupSlice = createSlice({
  name: 'backup',
  initialState: {
    isSignedIn: false,
    /** The account whose data this phone holds. It stays after signing out. */
    email: null,
    /** 'idle', 'syncing', 'offline' or 'error' */
    status: 'idle',
    lastBackupAt: null,
    /** An empty phone waits for its first pull before it offers Shop Setup. */
    isAwaitingBackup: false,
    receivedCount: 0,
    /** Why the server ended the session: 'unauthorised' or 'account_deleted'. */
    lapse: null,
    deletionAsked: false,
  },
  reducers: { backupChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { backupChanged } = backupSlice.actions;
export const selectBackup = (state) => state.backup;
