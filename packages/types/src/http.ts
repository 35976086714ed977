/** One page of a list. `page` starts at 1. */
export interface Page<Item> {
  items: Item[];
  total: number;
  page: number;
}

export interface ErrorResponse {
  error: {
    /** Stable snake_case identifier. The app translates it; `message` is for developers. */
    code: string;
    message: string;
  };
}
