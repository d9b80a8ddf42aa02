import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react'
import { View } from 'react-native'

/**
 * A component that loads as react-native-pdf does: any changed prop but a callback loads the
 * document again, and `setPage` does nothing meanwhile. `Pdf.loads` records each load; one that
 * was `interrupted` by the next can crash Android.
 */
export function createPdfStandIn({ openDocument, Pages }) {
  const loads = []

  const LoadedOnce = ({ ref, style, ...props }) => {
    const [document, setDocument] = useState(null)
    const pages = useRef()
    useImperativeHandle(ref, () => ({ setPage: (page) => pages.current?.setPage(page) }), [])

    const {
      source: { uri },
      password,
    } = props
    const reportError = useEffectEvent((error) => props.onError?.(error))
    const reportLoad = useEffectEvent(({ pageCount }) => {
      props.onLoadComplete?.(pageCount, uri)
    })

    useEffect(() => {
      const load = { uri, interrupted: false }
      loads.push(load)
      let isLoading = true
      const opening = openDocument(uri, password).finally(() => (isLoading = false))
      opening.then(setDocument, (error) => load.interrupted || reportError(error))
      return () => {
        load.interrupted = isLoading
        opening.then(
          (opened) => opened.close(),
          () => {},
        )
      }
    }, [uri, password])

    useEffect(() => {
      if (document) reportLoad(document)
    }, [document])

    return (
      <View style={style}>{document && <Pages ref={pages} document={document} {...props} />}</View>
    )
  }

  const Pdf = ({ ref, ...props }) => <LoadedOnce key={JSON.stringify(props)} ref={ref} {...props} />
  return Object.assign(Pdf, { loads })
}
