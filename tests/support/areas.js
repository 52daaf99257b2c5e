import { emptyAreaForm, readAreaForm } from '../../domain/storage/area.js';

/** A stored area, from the texts of its form. */
export const areaFrom = (startDate, form = {}) =>
    readAreaForm({ ...emptyAreaForm(startDate), name: 'North yard', ...form }, startDate).area;
