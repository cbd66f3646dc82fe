import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  visibleConversationId: string | null;
}

const initialState: DeviceState = {
  isOnline: true,
  isForeground: true,
  visibleConversationId: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    connectivityChanged(device, { payload: isOnline }: PayloadAction<boolean>) {
      device.isOnline = isOnline;
    },
    foregroundChanged(device, { payload: isForeground }: PayloadAction<boolean>) {
      device.isForeground = isForeground;
    },
    conversationShown(device, { payload: conversationId }: PayloadAction<string>) {
      device.visibleConversationId = conversationId;
    },
    conversationHidden(device, { payload: conversationId }: PayloadAction<string>) {
      if (device.visibleConversationId === conversationId) device.visibleConversationId = null;
    },
  },
});

export const { connectivityChanged, foregroundChanged, conversationShown, conversationHidden } =
  deviceSlice.actions;
