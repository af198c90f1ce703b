declare module 'fontnik' {
  type Callback<Result> = (error: Error | null, result: Result) => void;

  const fontnik: {
    load(font: Buffer, callback: Callback<{ points: number[] }[]>): void;
    range(
      options: { font: Buffer; start: number; end: number },
      callback: Callback<Buffer>,
    ): void;
    composite(ranges: Buffer[], callback: Callback<Buffer>): void;
  };
  export default fontnik;
}
