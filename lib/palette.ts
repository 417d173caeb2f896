/** Every colour of the app. Tailwind's config and the icons both read it. */
export const palette = {
  page: "#F9FAFB",
  white: "#FFFFFF",
  black: "#000000",
  gray: {
    100: "#F3F4F6",
    200: "#E5E7EB",
    300: "#D1D5DB",
    500: "#6B7280",
    600: "#4B5563",
    800: "#1F2937",
    900: "#111827",
  },
  indigo: { 100: "#E0E7FF", 500: "#6366F1", 600: "#4F46E5", 800: "#3730A3" },
  green: { 100: "#D1FAE5", 500: "#10B981", 600: "#059669", 800: "#065F46" },
  amber: {
    50: "#FFFBEB",
    100: "#FEF3C7",
    500: "#F59E0B",
    600: "#D97706",
    800: "#92400E",
  },
  red: { 100: "#FEE2E2", 500: "#EF4444", 600: "#DC2626", 800: "#991B1B" },
} as const

export type Hue = "gray" | "indigo" | "green" | "amber" | "red"

// Tailwind finds class names only where they are written out.
export const PASTEL: Record<Hue, string> = {
  gray: "bg-gray-100",
  indigo: "bg-indigo-100",
  green: "bg-green-100",
  amber: "bg-amber-100",
  red: "bg-red-100",
}
