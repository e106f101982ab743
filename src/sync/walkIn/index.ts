export * from './approvalRequests';
export * from './getWalkInState';
export * from './observeHostAnswers';
export * from './walkInDrafts';
export * from './walkInRecords';
