import { StatusBar } from 'expo-status-bar'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useDispatch } from 'react-redux'
import { ActionButton } from '../../components'
import { settingsChanged } from '../../redux'
import { GUTTER, layout } from '../../theme'
import { Slide, SLIDES } from './Slide'

export const WelcomeScreen = () => {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { colors, dark } = useTheme()
  const pager = useRef()
  const [width, setWidth] = useState(0)
  const [shown, setShown] = useState(0)

  const isLast = shown === SLIDES.length - 1
  const finish = () => dispatch(settingsChanged({ welcomeSeen: true }))
  const showNext = () => pager.current.scrollTo({ x: (shown + 1) * width })

  return (
    <SafeAreaView style={[layout.fill, { backgroundColor: colors.background }]}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <ActionButton label={t('welcome.skip')} onPress={finish} style={styles.skip} />
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {width > 0 && SLIDES.map((slide) => <Slide key={slide.name} width={width} {...slide} />)}
      </ScrollView>
      <View style={[layout.row, layout.column, styles.footer]}>
        {SLIDES.map(({ name }, index) => (
          <View
            key={name}
            style={[
              styles.dot,
              index === shown
                ? { width: 24, backgroundColor: colors.primary }
                : { backgroundColor: colors.outline },
            ]}
          />
        ))}
        <ActionButton
          mode="contained"
          label={isLast ? t('welcome.start') : t('welcome.next')}
          onPress={isLast ? finish : showNext}
          style={styles.next}
        />
      </View>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  skip: { alignSelf: 'flex-end', margin: 8 },
  footer: { padding: GUTTER, paddingLeft: 28 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  next: { marginLeft: 'auto', minWidth: 128 },
})
