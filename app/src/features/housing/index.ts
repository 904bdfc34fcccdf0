export { useAssignBed } from './api';
export { BedPickerSheet } from './components/BedPickerSheet';
export { BulkResult, type SelectionSheetProps } from './components/BulkResult';
export { MoveSheet } from './components/MoveSheet';
export { MarkLeftSheet, ReleaseSheet } from './components/ReleaseSheets';
export { SearchIfLong } from './components/SearchIfLong';
