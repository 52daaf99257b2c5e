import { formatNumber } from '../../domain/numbers';

export const UNITS = ['mg/kg', '%', 'µg/kg', 'ng/kg', 'mg/l', 'µg/l'];
export const BASES = ['asReceived', 'dry', 'eluate'];

/** "< 0,5 mg/kg s.s.". Thousands are not grouped, so that a reading cannot itself be read two ways. */
export function figureText(t, language, { value, sign, unit, basis }) {
    const figure =
        value === null
            ? t(sign === '>' ? 'lab.present' : 'lab.notDetected')
            : `${sign === '=' ? '' : `${sign} `}${formatNumber(value, language, { maxDecimals: 10, grouped: false })}`;
    return [figure, value !== null && unit, basis !== 'asReceived' && t(`lab.basisMark.${basis}`)]
        .filter(Boolean)
        .join(' ');
}
