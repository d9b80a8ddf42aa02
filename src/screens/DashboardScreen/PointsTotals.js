import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { PointsTiles } from '../../components'
import { selectAllYearsPoints, selectYearPoints } from '../../redux'

export const PointsTotals = ({ year }) => {
  const { t } = useTranslation()
  const yearPoints = useSelector((state) => selectYearPoints(state, year))
  const allYearsPoints = useSelector(selectAllYearsPoints)

  return (
    <PointsTiles
      primary={{ label: t('dashboard.pointsInYear', { year }), points: yearPoints }}
      secondary={{ label: t('dashboard.pointsInAllYears'), points: allYearsPoints }}
    />
  )
}
