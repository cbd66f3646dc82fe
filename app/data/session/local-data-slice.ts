import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const localDataSchema = v.object({
  /** The member who owns the replica, the outbox, the drafts and `values`. */
  memberId: v.nullable(v.string()),
  values: v.record(v.string(), v.unknown()),
});

type LocalDataState = v.InferOutput<typeof localDataSchema>;

const initialState: LocalDataState = { memberId: null, values: {} };

export const localDataSlice = createSlice({
  name: 'localData',
  initialState,
  reducers: {
    /** Every slice that holds a member's data also resets on this action. */
    localDataReset: (_, { payload }: PayloadAction<{ memberId: string | null }>) => ({
      memberId: payload.memberId,
      values: {},
    }),
    valueStored(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state.values[payload.key] = payload.value;
    },
  },
});

export const { localDataReset, valueStored } = localDataSlice.actions;
