export interface ExportApi {
  cancel(): Promise<void>;
}
