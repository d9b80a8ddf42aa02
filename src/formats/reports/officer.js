export function buildOfficerFields({ officerName, licenceNumber }, t) {
  return [
    { label: t('officer.name'), value: officerName },
    { label: t('officer.licenceNumber'), value: licenceNumber },
  ]
}

export function getSignatureLabels(t) {
  return [t('reports.locationAndDate'), t('reports.signature')]
}
