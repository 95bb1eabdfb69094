export { formatCurrencyName } from './currencyOptions';
export { CurrencyField, TaxRateField } from './teamFormFields';
export { createTeamFormEntries } from './teamFormSchemas';
export { TeamSetupScreen } from './TeamSetupScreen';
