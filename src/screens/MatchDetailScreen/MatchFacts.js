import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { ClashNotice, IconLine } from '../../components'
import { useFormats } from '../../i18n'
import { joinPresent } from '../../text'
import { GUTTER } from '../../theme'

export const MatchFacts = ({ match }) => {
  const { t } = useTranslation()
  const formats = useFormats()
  const points = t('matchDetail.roPoints', {
    count: match.roPoints,
    points: formats.number(match.roPoints),
  })

  const facts = {
    'calendar-blank-outline': formats.dateRange(match.startDate, match.endDate),
    'map-marker-outline': joinPresent([match.location, match.abroad && t('matchForm.abroad')]),
    'medal-outline': joinPresent([t(`matchTypes.${match.matchType}`), points]),
    'card-account-details-outline': joinPresent([
      match.discipline,
      match.officerFunction && t(`functions.${match.officerFunction}`),
    ]),
    text: match.notes,
  }

  return (
    <View style={styles.facts}>
      <Text role="heading" aria-level={2} variant="headlineSmall" style={styles.name}>
        {match.name}
      </Text>
      {Object.entries(facts)
        .filter(([, text]) => text)
        .map(([icon, text]) => (
          <IconLine key={icon} icon={icon}>
            {text}
          </IconLine>
        ))}
      <ClashNotice match={match} />
    </View>
  )
}

const styles = StyleSheet.create({
  facts: { padding: GUTTER, gap: 8 },
  name: { fontWeight: '500' },
})
