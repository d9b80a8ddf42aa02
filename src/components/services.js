import { createContext, useContext } from 'react'

export const ServicesContext = createContext()

export function useServices() {
  return useContext(ServicesContext)
}
