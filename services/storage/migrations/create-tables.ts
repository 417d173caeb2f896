export const CREATE_TABLES = `CREATE TABLE printers (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     address TEXT NOT NULL UNIQUE,
     lastConnectedAt TEXT NOT NULL,
     isLast INTEGER NOT NULL,
     profile TEXT,
     needsClearing INTEGER NOT NULL DEFAULT 0,
     statusReplies INTEGER
   );
   CREATE TABLE savedTexts (
     id TEXT PRIMARY KEY,
     title TEXT NOT NULL,
     body TEXT NOT NULL,
     folded TEXT NOT NULL,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );
   CREATE INDEX savedTextsByTime ON savedTexts (updatedAt, id);
   CREATE TABLE commands (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     value TEXT NOT NULL,
     pinned INTEGER NOT NULL,
     attachment TEXT NOT NULL,
     createdAt TEXT NOT NULL
   );
   CREATE TABLE history (
     id TEXT PRIMARY KEY,
     kind TEXT NOT NULL,
     content TEXT NOT NULL,
     imagePath TEXT,
     copies INTEGER NOT NULL,
     options TEXT NOT NULL,
     status TEXT NOT NULL,
     error TEXT,
     copiesSent INTEGER NOT NULL,
     restTaken INTEGER NOT NULL,
     printerName TEXT NOT NULL,
     createdAt TEXT NOT NULL
   );
   CREATE INDEX historyByTime ON history (createdAt, id);
   CREATE INDEX historyByImage ON history (imagePath) WHERE imagePath IS NOT NULL;`
