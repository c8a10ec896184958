import { createContext, useContext } from 'react';

export const WordingContext = createContext(null);
export const TodayContext = createContext(null);

/** See `createWording`. */
export const useWording = () => useContext(WordingContext);

/** The shop's calendar day, which follows midnight. */
export const useToday = () => useContext(TodayContext);
