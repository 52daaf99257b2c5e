/**
 * Adds the product of `a` (rows x depth) and `b` (depth x columns) to the flat matrix `sum`. Each factor is
 * `[values, step to the next row or column, step along the depth]`, so either may be read transposed.
 * `rows` must be a multiple of four, and `columns` of two: eight sums at a time share each number that is loaded.
 */
export function addProduct(sum, [a, aNext, aDeeper], [b, bNext, bDeeper], rows, columns, depth) {
    for (let row = 0; row < rows; row += 4) {
        for (let column = 0; column < columns; column += 2) {
            // prettier-ignore
            let s00 = 0, s01 = 0, s10 = 0, s11 = 0, s20 = 0, s21 = 0, s30 = 0, s31 = 0;
            let i = (row * aNext) | 0;
            let j = (column * bNext) | 0;
            for (let left = depth; left > 0; left--) {
                const b0 = b[j];
                const b1 = b[(j + bNext) | 0];
                let at = i;
                let value = a[at];
                s00 += value * b0;
                s01 += value * b1;
                value = a[(at = (at + aNext) | 0)];
                s10 += value * b0;
                s11 += value * b1;
                value = a[(at = (at + aNext) | 0)];
                s20 += value * b0;
                s21 += value * b1;
                value = a[(at + aNext) | 0];
                s30 += value * b0;
                s31 += value * b1;
                i = (i + aDeeper) | 0;
                j = (j + bDeeper) | 0;
            }
            let to = row * columns + column;
            sum[to] += s00;
            sum[to + 1] += s01;
            sum[(to += columns)] += s10;
            sum[to + 1] += s11;
            sum[(to += columns)] += s20;
            sum[to + 1] += s21;
            sum[(to += columns)] += s30;
            sum[to + 1] += s31;
        }
    }
}
