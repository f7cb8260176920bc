import { createSlice } from '@reduxjs/toolkit';

export const watchSlice = createSlice({ name: 'watch', initialState: {}, reducers: {} });
