export interface TripAdapters {}
