/** A report as short texts: "Pb <5 mg/kg dry". A line that the user must check is "? Pb", an unread one "? unread". */
export function shortReadings({ error, readings, unread }) {
    if (error) return error;
    const short = ({ parameterId, name, value, sign, unit, basis, doubts }) =>
        doubts.length > 0
            ? `? ${parameterId ?? name}`
            : [parameterId ?? name, `${sign.replace('=', '')}${value}`, unit, basis !== 'asReceived' && basis]
                  .filter(Boolean)
                  .join(' ');
    return [...readings.map(short), ...unread.map(() => '? unread')].join(', ');
}
