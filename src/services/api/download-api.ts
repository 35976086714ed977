export interface DownloadApi {}
