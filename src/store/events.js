import { createAction } from '@reduxjs/toolkit';

/** `{changes: [{type, record}], tallies}`: records that are now in the database. No record enters the store otherwise. */
export const recordsStored = createAction('records/stored');

export const photosChanged = createAction('photos/changed');

export const dataErased = createAction('data/erased');
