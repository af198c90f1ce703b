export interface RemindersAdapters {}
