import { FinancialYearReportScreen } from './FinancialYearReportScreen';

export const reportScreens = { FinancialYearReport: FinancialYearReportScreen };
