import { readUnit, toMgPerKg } from '../../../domain/lab/unit.js';
import { readValue } from '../../../domain/lab/value.js';

test.each([
    ['12,5', { value: 12.5, sign: '=' }],
    ['<0,5', { value: 0.5, sign: '<' }],
    ['<= 1000', { value: 1000, sign: '≤' }],
    ['> 60', { value: 60, sign: '>' }],
    ['inf. a 2', { value: 2, sign: '<' }],
    ['120 ± 15', { value: 120, sign: '=', uncertainty: 15 }],
    ['12 400', { value: 12400, sign: '=' }],
    ['1,2E-03', { value: 0.0012, sign: '=' }],
    ['N.R.', { value: null, sign: '<' }],
    ['Assente', { value: null, sign: '<' }],
    ['< LOQ', { value: null, sign: '<' }],
    ['< LOQ (0,5)', { value: 0.5, sign: '<' }],
    ['presente', { value: null, sign: '>' }],
    ['n.d.', { error: 'undetermined' }],
    ['', { error: 'empty' }],
    ['-4', { error: 'negative' }],
    ['molto', { error: 'notANumber' }],
])('"%s" reads as %j', (text, reading) => expect(readValue(text)).toEqual(reading));

test('"12.400" is read only when the decimal mark is known', () => {
    expect(readValue('12.400').error).toBe('ambiguous');
    expect(readValue('12.400', ',').value).toBe(12400);
    expect(readValue('12.400', '.').value).toBe(12.4);
});

test.each([
    ['mg/Kg s.s.', 'mg/kg', 'dry'],
    ['mg/kg (su s.s.)', 'mg/kg', 'dry'],
    ['mg/kgss', 'mg/kg', 'dry'],
    ['mg kg-1 dw', 'mg/kg', 'dry'],
    ['mg/kg tal quale', 'mg/kg', 'asReceived'],
    ['ppm', 'mg/kg', null],
    ['% p/p', '%', null],
    ['ug/kg', 'µg/kg', null],
    ['μg/L', 'µg/l', null],
    ['ng I-TEQ/kg', 'ng/kg', null],
    ['mg O2/l', 'mg/l', null],
    ['pg/g', 'ng/kg', null],
    ['°C', '°C', null],
])('"%s" is %s, %s', (text, unit, basis) => expect(readUnit(text)).toEqual({ unit, basis }));

test('a word is no unit', () => expect(readUnit('piombo')).toBeNull());

test('units by mass convert exactly, and others not at all', () => {
    expect(toMgPerKg(0.57, '%')).toBe(5700);
    expect(toMgPerKg(86, 'µg/kg')).toBe(0.086);
    expect(toMgPerKg(1, 'mg/l')).toBeNull();
});
