export interface CatalogApi {}
