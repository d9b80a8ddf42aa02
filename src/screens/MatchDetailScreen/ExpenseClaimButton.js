export const ExpenseClaimButton = () => null
