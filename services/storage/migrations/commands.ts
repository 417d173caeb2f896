export const COMMANDS = "SELECT 1"
