import { createSlice } from '@reduxjs/toolkit';

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState: { isComplete: false },
  reducers: {
    completeOnboarding: state => {
      state.isComplete = true;
    },
  },
});

export const { completeOnboarding } = onboardingSlice.actions;
