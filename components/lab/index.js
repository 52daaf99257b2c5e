export { ReportImport } from './ReportImport';
