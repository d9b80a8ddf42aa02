export { buildPdf, buildScan } from './buildPdf'
export { buildRulebook, SAMPLE_BOOKS } from './buildRulebook'
