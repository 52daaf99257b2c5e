// Two columns of results leave nothing to ask when they give one amount twice.
import { conditionsOf, isCondition } from './conditions.js';
import { toMgPerKg } from './unit.js';

const ROUNDING = 0.05;

const amountOf = ({ value, unit }) => toMgPerKg(value ?? NaN, unit);

/** Whether `other` is `choice` in per cent, or worked out on dry matter. */
function restates(other, choice, dryMatterPercent) {
    const isInPercent = other.basis === choice.basis && other.unit === '%' && choice.unit !== '%';
    const isDried = other.basis === 'dry' && choice.basis === 'asReceived';
    const amount = amountOf(other) * (isDried ? dryMatterPercent / 100 : 1);
    const isSure = other.sign === choice.sign && other.doubts.length + choice.doubts.length === 0;
    return (isInPercent || isDried) && isSure && Math.abs(amount / amountOf(choice) - 1) < ROUNDING;
}

const settle = (reading, choice) =>
    Object.assign(reading, choice, { doubts: reading.doubts.filter((doubt) => doubt !== 'sample') });

/** Takes the figure as received and by mass, where the other one only restates it. */
export function settleTwinColumns(readings) {
    const open = readings.filter(({ doubts }) => doubts.includes('sample'));
    const { dryMatterPercent } = conditionsOf(readings);
    const pairs = open.filter(({ choices }) => choices.length > 1);
    const settled = pairs.filter((reading) => {
        const { choices } = reading;
        const choice =
            choices.length === 2 && choices.find((own, at) => restates(choices[1 - at], own, dryMatterPercent));
        return choice && settle(reading, choice);
    });
    // The columns are then of one sample, whose conditions are printed in either.
    if (2 * settled.length <= pairs.length) return;
    open.filter((reading) => isCondition(reading) && reading.choices.length === 1).forEach((own) => settle(own));
}
