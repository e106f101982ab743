export * from './AlertIncidentRow';
export * from './PanicAlertCard';
export * from './SupervisorAlertDetails';
export * from './SupervisorAlertRow';
