import { useDispatch } from 'react-redux';
import { NextNumberSheet } from '../components/NextNumberSheet.js';
import { lookUpMainSequence } from '../store/numberingThunks.js';
import { usePrompt } from './usePrompt.js';

export function useNextNumberPrompt() {
  const dispatch = useDispatch();
  const prompt = usePrompt();
  return async () => prompt(NextNumberSheet, { sequence: await dispatch(lookUpMainSequence()) });
}
