export const SALES = "SELECT 1"
