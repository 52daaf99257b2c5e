import { useContext } from 'react';
import { TextContext } from '../contexts/LanguageContext';

/** The translator `t` and the current `language`, `it` or `en`. */
export const useText = () => useContext(TextContext);
