// The only module that imports pdf.js. patches/ makes it export these internals.
// Hermes lacks these three. Their usual core-js entries would also replace the app's Promise.
import 'core-js/modules/es.map.get-or-insert-computed'
import 'core-js/modules/es.math.sum-precise'
import 'core-js/modules/es.promise.with-resolvers'
import { setVerbosityLevel } from 'pdfjs-dist/build/pdf.worker.mjs'

export {
  BaseStream,
  Dict,
  getTrailerDict,
  getXRefStreamTable,
  getXRefTable,
  isDict,
  isName,
  LocalPdfManager,
  Name,
  PasswordException,
  PDFDocument,
  Ref,
  RefSetCache,
  Stream,
  StringStream,
  stringToBytes,
  WorkerTask,
  writeObject,
  XRefParseException,
} from 'pdfjs-dist/build/pdf.worker.mjs'

const ERRORS_ONLY = 0

setVerbosityLevel(ERRORS_ONLY)
