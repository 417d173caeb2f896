// The package types only its drawing. Its encoders need no canvas.
declare module "jsbarcode/bin/barcodes/*" {
  export type Encoder = new (
    data: string,
    options: { flat?: boolean },
  ) => {
    valid(): boolean
    /** `data` has a 1 for each black module and a 0 for each white one. */
    encode(): { data: string; text: string }
    /** The UPC-A number that a UPC-E code stands for. */
    upcA?: string
  }

  export const UPC: Encoder
  export const UPCE: Encoder
  export const EAN13: Encoder
  export const EAN8: Encoder
  export const CODE39: Encoder
  export const ITF: Encoder
  export const codabar: Encoder
  export const CODE93FullASCII: Encoder

  const encoder: Encoder
  export default encoder
}
