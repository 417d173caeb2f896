export const SENDING = "SELECT 1"
