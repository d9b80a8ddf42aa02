import { PersistGate } from 'redux-persist/integration/react'

export const StorageGate = ({ persistor, children }) => (
  <PersistGate persistor={persistor}>{children}</PersistGate>
)
