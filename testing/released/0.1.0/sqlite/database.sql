CREATE TABLE "migrations" ("name" varchar(64) not null, constraint "migrations_primary" primary key ("name"));
INSERT INTO "migrations" VALUES
('001-accounts'),
('002-billing'),
('003-usage'),
('004-outages'),
('005-equipment'),
('006-help'),
('007-services'),
('008-operator'),
('009-autopay'),
('010-vote-totals');
CREATE TABLE "accounts" ("id" varchar(64) not null, "accountNumber" varchar(32) not null, "name" varchar(255) not null, "status" varchar(32) not null, "line1" varchar(255) not null, "city" varchar(255) not null, "state" varchar(32) not null, "zip" varchar(32) not null, "services" varchar(32) not null, "phoneLast4" varchar(32) not null, "timeZone" varchar(64) not null, "contactEmail" varchar(255), "balanceCents" bigint not null, "dues" mediumtext not null, "recentTotals" mediumtext not null, "lockCount" bigint not null, "textNumber" varchar(32), "openedOn" varchar(10), "autopayId" varchar(64), "autopayElsewhere" integer, constraint "accounts_primary" primary key ("id"));
INSERT INTO "accounts" VALUES
('01a2fab1-3d56-77da-8746-92dd5fa6e214','849500000001','Corrected Bill','active','12 Alder St','Los Angeles','CA','90012','tv,internet,phone','0142','America/Los_Angeles',NULL,12000,'[{"cents":11500,"dueDate":"2027-01-20","statementId":"01a2fab1-4264-7765-b257-cf50b9994b16","periodStart":"2026-12-01"},{"cents":500,"dueDate":"2027-01-20","statementId":"01a2fab1-4264-7765-b257-cf50b9994b16","periodStart":"2026-12-01"}]','[{"periodStart":"2026-12-01","periodEnd":"2026-12-31","totalCents":12000},{"periodStart":"2026-11-01","periodEnd":"2026-11-30","totalCents":10800}]',36,'2135550142','2026-11-14',NULL,0),
('01a2fab1-3d57-7135-86e2-7de80d3c21bd','849500000002','Opened Owing','active','12 Alder St','Los Angeles','CA','90012','tv,internet,phone','0142','America/Los_Angeles',NULL,26500,'[{"cents":3500,"dueDate":"2026-11-20","statementId":"01a2fab1-3dda-73c3-9fa4-276d26a52b1e","periodStart":"2026-09-01"},{"cents":11000,"dueDate":"2026-11-20","statementId":"01a2fab1-3ddd-73b6-a5b4-c41779779858","periodStart":"2026-10-01"},{"cents":12000,"dueDate":"2026-12-20","statementId":"01a2fab1-4030-76e0-99a5-055db966b787","periodStart":"2026-11-01"}]','[{"periodStart":"2026-11-01","periodEnd":"2026-11-30","totalCents":12000},{"periodStart":"2026-10-01","periodEnd":"2026-10-31","totalCents":11000}]',31,NULL,'2026-11-14',NULL,0),
('01a2fab1-3d57-7135-86e2-83ff6704da8f','849500000003','Adjustment Billed Again','active','12 Alder St','Los Angeles','CA','90012','tv,internet,phone','0142','America/Los_Angeles',NULL,23998,'[{"cents":5999,"dueDate":"2026-12-20","statementId":null,"periodStart":null},{"cents":17999,"dueDate":"2027-01-20","statementId":"01a2fab1-4266-7123-a69f-6100c14ac666","periodStart":"2026-12-01"}]','[{"periodStart":"2026-12-01","periodEnd":"2026-12-31","totalCents":17999}]',20,NULL,'2026-11-14',NULL,0),
('01a2fab1-3d57-7135-86e2-86085a7560ca','849500000004','Overlapping Bills','active','12 Alder St','Los Angeles','CA','90012','tv,internet,phone','0142','America/Los_Angeles',NULL,22800,'[{"cents":12000,"dueDate":"2026-12-20","statementId":"01a2fab1-4033-72fb-a628-216f33fe5209","periodStart":"2026-11-01"},{"cents":10800,"dueDate":"2026-12-24","statementId":"01a2fab1-40b0-7085-a90f-ed01c7fbe382","periodStart":"2026-11-03"}]','[{"periodStart":"2026-11-03","periodEnd":"2026-11-30","totalCents":10800},{"periodStart":"2026-11-01","periodEnd":"2026-11-30","totalCents":12000}]',22,NULL,'2026-11-14',NULL,0),
('01a2fab1-3d58-7248-8bf0-823df8d9e03e','849500000005','Payment Sent Back','active','12 Alder St','Los Angeles','CA','90012','tv,internet,phone','0142','America/Los_Angeles',NULL,3000,'[{"cents":3000,"dueDate":"2027-01-20","statementId":"01a2fab1-4268-74dd-8321-61001fb79808","periodStart":"2026-12-01"}]','[{"periodStart":"2026-12-01","periodEnd":"2026-12-31","totalCents":12000},{"periodStart":"2026-11-01","periodEnd":"2026-11-30","totalCents":12000}]',29,NULL,'2026-11-14',NULL,0),
('01a2fab1-3d58-7248-8bf0-84bde897170f','849500000006','Reversed Payments','active','12 Alder St','Los Angeles','CA','90012','tv,internet,phone','0142','America/Los_Angeles',NULL,7000,'[{"cents":7000,"dueDate":"2026-12-20","statementId":"01a2fab1-4038-76e4-a12b-f45fd85130ee","periodStart":"2026-11-01"}]','[{"periodStart":"2026-11-01","periodEnd":"2026-11-30","totalCents":12000}]',28,NULL,'2026-11-14',NULL,0),
('01a2fab1-3d58-7248-8bf0-8bacca24e30a','849500000007','Pending Payment','active','12 Alder St','Los Angeles','CA','90012','tv,internet,phone','0142','America/Los_Angeles',NULL,10000,'[{"cents":10000,"dueDate":"2027-01-20","statementId":"01a2fab1-4269-71c2-828e-5922adaa8dab","periodStart":"2026-12-01"}]','[{"periodStart":"2026-12-01","periodEnd":"2026-12-31","totalCents":12000}]',22,NULL,'2026-11-14',NULL,0),
('01a2fab1-3d59-748e-9644-15a5411e51fd','849500000008','Announced AutoPay','active','12 Alder St','Los Angeles','CA','90012','tv,internet,phone','0142','America/Los_Angeles',NULL,9500,'[{"cents":9500,"dueDate":"2027-01-14","statementId":"01a2fab1-4432-74b7-a9c9-efe2d8092ced","periodStart":"2026-12-01"}]','[{"periodStart":"2026-12-01","periodEnd":"2026-12-31","totalCents":9500}]',17,NULL,'2026-11-14','01a2fab1-42af-76df-a65c-4d7ed4b06ef2',0);
CREATE UNIQUE INDEX "accounts_accountNumber" on "accounts" ("accountNumber");
CREATE TABLE "users" ("id" varchar(64) not null, "accountId" varchar(64) not null, "email" varchar(255) not null, "passwordHash" varchar(255) not null, "createdAt" bigint not null, "notificationPrefs" varchar(255), constraint "users_primary" primary key ("id"));
INSERT INTO "users" VALUES
('01a2fab1-3e51-7368-95d6-f5fd19a7bbc3','01a2fab1-3d56-77da-8746-92dd5fa6e214','pat1@example.com','$argon2id$v=19$m=19456,t=2,p=1$y10eJVAjGCti9zYiNZkwRw$2GIjDdykTRAHAqZXTAHEN17hLqvdQ027JHxy/9PgBX4',1794772800474,'{"appointment":false,"account":true,"billing":true,"dueDate":true}'),
('01a2fab1-3e78-76ca-ab1b-68b1079355d7','01a2fab1-3d57-7135-86e2-7de80d3c21bd','pat2@example.com','$argon2id$v=19$m=19456,t=2,p=1$mAFyz0Co3TWYIH6SeniYCw$LgigmEITfWkqrI/FiV+YzYH65rE39XSJJdpAfKm1sd8',1794772800514,NULL),
('01a2fab1-3e97-75a4-aaec-f50695ce1a2c','01a2fab1-3d57-7135-86e2-83ff6704da8f','pat3@example.com','$argon2id$v=19$m=19456,t=2,p=1$SWoy8tNTpUHZt7MY9YmRQA$itAyOY5tYqoYMsOZnbdSWI+OHyYGl7d07Udrjp9cugc',1794772800544,NULL),
('01a2fab1-3ebb-73f1-b475-0ff99a580366','01a2fab1-3d57-7135-86e2-86085a7560ca','pat4@example.com','$argon2id$v=19$m=19456,t=2,p=1$fzZLTfzbsn94OOqtwhYpDQ$sDIKynzc9ejKfgWMuLXGwLJlMC+JCnTHqVJdKdA42ck',1794772800581,NULL),
('01a2fab1-3ee7-75b1-b94d-1b75dacd0079','01a2fab1-3d58-7248-8bf0-823df8d9e03e','pat5@example.com','$argon2id$v=19$m=19456,t=2,p=1$PLIY9qbYRIWxVD/ebX3OTQ$GRu6hBah6i1mDO3lCkvYMqFZwiJbqtnWLZjedNeR9g8',1794772800625,NULL),
('01a2fab1-3eff-7557-91da-476c4479c19c','01a2fab1-3d58-7248-8bf0-84bde897170f','pat6@example.com','$argon2id$v=19$m=19456,t=2,p=1$6hVeHphlk4F9KTjxZ1JkCg$10uU0f12c7rJebI3vF2mra4NUUUKTArMIpurNY1c6e0',1794772800649,NULL),
('01a2fab1-3f1b-703c-b053-bd389376c269','01a2fab1-3d58-7248-8bf0-8bacca24e30a','pat7@example.com','$argon2id$v=19$m=19456,t=2,p=1$/wHrK0aKGe1075ymR69JZQ$u/cBCuqryymAMYjIXOFb1wKk/jh4Q2PrgL46SH3zd/Q',1794772800677,NULL),
('01a2fab1-3f32-735b-8313-70c2fed9b21a','01a2fab1-3d59-748e-9644-15a5411e51fd','pat8@example.com','$argon2id$v=19$m=19456,t=2,p=1$IdtVAtcAlzuNixU9b17B6A$T0cEoouK5GbFTWN3Tp/nnDBO4f5Lzqoci5K6TY5136U',1794772800699,NULL);
CREATE UNIQUE INDEX "users_accountId" on "users" ("accountId");
CREATE UNIQUE INDEX "users_email" on "users" ("email");
CREATE TABLE "sessions" ("id" varchar(64) not null, "userId" varchar(64) not null, "tokenHash" varchar(64) not null, "previousHash" varchar(64), "expiresAt" bigint not null, constraint "sessions_primary" primary key ("id"));
INSERT INTO "sessions" VALUES
('01a2fab1-3e51-7368-95d6-f9a46860f567','01a2fab1-3e51-7368-95d6-f5fd19a7bbc3','HwZdZBvqdUukowrPLmSZh4fzzAPz2MHGXwvatgybeTA',NULL,1802548800476),
('01a2fab1-3e79-765b-ba3a-6b015ab89e23','01a2fab1-3e78-76ca-ab1b-68b1079355d7','OfOYxgiXokXcOFjesPB7gOiAlCRiytGjQ2fTu4zMVf0',NULL,1802548800515),
('01a2fab1-3e97-75a4-aaec-f9e98a774778','01a2fab1-3e97-75a4-aaec-f50695ce1a2c','b9MZPZpXPOcxHZgxOabNIKphTwKOSjq1cacQEN2QPSE',NULL,1802548800545),
('01a2fab1-3ebc-73b4-95f6-a928533f78ae','01a2fab1-3ebb-73f1-b475-0ff99a580366','8WpBxsFMZD3XSxwVVG61tSu3KyH85XQVQzpTtmOMpW0',NULL,1802548800582),
('01a2fab1-3ee8-774b-9ae3-8763bff0e292','01a2fab1-3ee7-75b1-b94d-1b75dacd0079','uzCP3f6u-G08pfTyXSES9d6q09_llGnWG1z-r233SxM',NULL,1802548800626),
('01a2fab1-3f00-7592-b4cc-69654dd83158','01a2fab1-3eff-7557-91da-476c4479c19c','p39qKmUmeLqt8fncs5VQ5yex8AoYqdZ8gHmf0y71kes',NULL,1802548800650),
('01a2fab1-3f1c-7482-9465-fef9813b754e','01a2fab1-3f1b-703c-b053-bd389376c269','Fxj5vZQ6dk_zlY2WNeeAAagyu6cv4Y9npwh8KjX0DDM',NULL,1802548800678),
('01a2fab1-3f32-735b-8313-77914bf08966','01a2fab1-3f32-735b-8313-70c2fed9b21a','MVxCx8JbE2iHkPGGAMjXphKztsbXZNsfeyBxBDYlBmI',NULL,1802548800700),
('01a2fab1-40dd-76c7-ab15-97c0b729c5ee','01a2fab1-3ee7-75b1-b94d-1b75dacd0079','8t5xJxIC9pAWxKKxihaq4FBmiapquUY57jt-VnbculI',NULL,1804276800140),
('01a2fab1-4189-727e-a144-3dc108f403b1','01a2fab1-3eff-7557-91da-476c4479c19c','FVYCkXu5cbjqn9OLWULUNX3QyR2WXTy4XksJTKUNewI',NULL,1804276800312),
('01a2fab1-42a9-711d-aeff-fa0aea45cd04','01a2fab1-3f32-735b-8313-70c2fed9b21a','seReBFie6Kh9L0IlaMMlHY14RF3FU1RdU_YI3AZCy-c',NULL,1806609600132),
('01a2fab1-4325-7621-88c2-45337f42d5cd','01a2fab1-3f1b-703c-b053-bd389376c269','7UbEIoC4oSONNOZkxPdW6Rz3Nu2pp2FCYBbhu8IMGZ0',NULL,1807210800113),
('01a2fab1-44a4-7266-8b79-e69bb90c58fb','01a2fab1-3f1b-703c-b053-bd389376c269','U8XdNhxvf6O6DhEwTB6vYwveAS7j0dlCDPS1mNptZZA',NULL,1807300800176),
('01a2fab1-450e-71c9-a590-ba1fe72cb406','01a2fab1-3e97-75a4-aaec-f50695ce1a2c','GEYiXIlkLKhGHMvwgH8Hiaq86uZK8Se0vNt9Z0PZmBc',NULL,1807300800282),
('01a2fab1-4567-71ee-acac-703dc627e868','01a2fab1-3e51-7368-95d6-f5fd19a7bbc3','a_P9CJH691pI_aPyK4Jr6P24bZlED1nBWp973_lbbZ4',NULL,1807300800371),
('01a2fab1-45cc-72c8-8cb4-429cac2b9c6f','01a2fab1-3ebb-73f1-b475-0ff99a580366','dQkEih0CcWYLErYLRfENusGnnHkcCl2QlHimvSRQ1ZU',NULL,1807300800472),
('01a2fab1-4a54-763a-986a-2230f86d86bb','01a2fab1-3e51-7368-95d6-f5fd19a7bbc3','EFhwYyC9e8WLsLBGdzu8geqWxNA9em_6MyQK-Cz1rQw',NULL,1807300801632);
CREATE INDEX "sessions_userId" on "sessions" ("userId");
CREATE INDEX "sessions_expiresAt" on "sessions" ("expiresAt");
CREATE TABLE "codes" ("id" varchar(64) not null, "subject" varchar(255) not null, "codeHash" varchar(64) not null, "createdAt" bigint not null, "expiresAt" bigint not null, constraint "codes_primary" primary key ("id"));
INSERT INTO "codes" VALUES
('01a2fab1-46dc-72a7-9fa6-0089e49f6367','reset:01a2fab1-3e78-76ca-ab1b-68b1079355d7','KR4O57YzKDt9jjXpJqX-uf-4nOpmhyxV43KjFSHKShY',1799524800744,1799525400744);
CREATE INDEX "codes_subject" on "codes" ("subject");
CREATE INDEX "codes_expiresAt" on "codes" ("expiresAt");
CREATE TABLE "notifications" ("id" varchar(64) not null, "userId" varchar(64) not null, "noticeKey" varchar(255) not null, "type" varchar(32) not null, "title" mediumtext not null, "body" mediumtext not null, "link" mediumtext, "isRead" integer not null, "createdAt" bigint not null, constraint "notifications_primary" primary key ("id"));
INSERT INTO "notifications" VALUES
('01a2fab1-402e-75b8-a707-e0806c45aa26','01a2fab1-3e51-7368-95d6-f5fd19a7bbc3','statement:01a2fab1-402c-7268-9a7a-54707037e824','billing','Your November statement is ready','The total is $120.00, due Dec 20, 2026. Your balance is $120.00.','{"screen":"Statement","params":{"statementId":"01a2fab1-402c-7268-9a7a-54707037e824"}}',0,1796155200060),
('01a2fab1-4031-75c8-a8b7-8cb118fb90fc','01a2fab1-3e78-76ca-ab1b-68b1079355d7','statement:01a2fab1-4030-76e0-99a5-055db966b787','billing','Your November statement is ready','The total is $120.00, due Dec 20, 2026. Your balance is $270.00.','{"screen":"Statement","params":{"statementId":"01a2fab1-4030-76e0-99a5-055db966b787"}}',0,1796155200060),
('01a2fab1-4034-7564-bfdd-4b1547215ec4','01a2fab1-3ebb-73f1-b475-0ff99a580366','statement:01a2fab1-4033-72fb-a628-216f33fe5209','billing','Your November statement is ready','The total is $120.00, due Dec 20, 2026. Your balance is $120.00.','{"screen":"Statement","params":{"statementId":"01a2fab1-4033-72fb-a628-216f33fe5209"}}',0,1796155200060),
('01a2fab1-4036-713e-97f5-46d8e4444a96','01a2fab1-3ee7-75b1-b94d-1b75dacd0079','statement:01a2fab1-4035-711d-8c6b-1bae3f95de68','billing','Your November statement is ready','The total is $120.00, due Dec 20, 2026. Your balance is $120.00.','{"screen":"Statement","params":{"statementId":"01a2fab1-4035-711d-8c6b-1bae3f95de68"}}',0,1796155200060),
('01a2fab1-4039-76ef-8dd9-8a01cd69069b','01a2fab1-3eff-7557-91da-476c4479c19c','statement:01a2fab1-4038-76e4-a12b-f45fd85130ee','billing','Your November statement is ready','The total is $120.00, due Dec 20, 2026. Your balance is $120.00.','{"screen":"Statement","params":{"statementId":"01a2fab1-4038-76e4-a12b-f45fd85130ee"}}',0,1796155200060),
('01a2fab1-40ae-70d8-95b3-c02ef0ac15bd','01a2fab1-3e51-7368-95d6-f5fd19a7bbc3','statement:2026-11-01:1','billing','Your November statement was corrected','The total went from $120.00 to $108.00. Your balance is $108.00.','{"screen":"Statement","params":{"statementId":"01a2fab1-402c-7268-9a7a-54707037e824"}}',0,1796500800091),
('01a2fab1-40b4-7173-9a14-180a628000b6','01a2fab1-3ebb-73f1-b475-0ff99a580366','statement:01a2fab1-40b0-7085-a90f-ed01c7fbe382','billing','Your November statement is ready','The total is $108.00, due Dec 24, 2026. Your balance is $228.00.','{"screen":"Statement","params":{"statementId":"01a2fab1-40b0-7085-a90f-ed01c7fbe382"}}',0,1796500800091),
('01a2fab1-40fa-7483-9f26-167b10aae7da','01a2fab1-3ee7-75b1-b94d-1b75dacd0079','payment:01a2fab1-40e7-74a4-831a-9a915a0b0fba:completed','billing','Payment received','Your $70.00 payment with Visa •••• 4242 went through. Confirmation ID SN8J-P7W4-7T. Your balance is $50.00.','{"screen":"Receipt","params":{"paymentId":"01a2fab1-40e7-74a4-831a-9a915a0b0fba"}}',0,1796500800156),
('01a2fab1-410e-71d3-84ff-b7bd79b14edc','01a2fab1-3ee7-75b1-b94d-1b75dacd0079','payment:01a2fab1-4102-7148-a6ac-5cf36c67d541:completed','billing','Payment received','Your $30.00 payment with Visa •••• 4242 went through. Confirmation ID DK3Y-YJXR-XZ. Your balance is $20.00.','{"screen":"Receipt","params":{"paymentId":"01a2fab1-4102-7148-a6ac-5cf36c67d541"}}',0,1796500800187),
('01a2fab1-411c-75fa-a177-6e9e342479e7','01a2fab1-3ee7-75b1-b94d-1b75dacd0079','payment:01a2fab1-4116-7350-a2a6-f29790cad0da:completed','billing','Payment received','Your $20.00 payment with Visa •••• 4242 went through. Confirmation ID VJ9C-JASZ-DS. Your balance is $0.00.','{"screen":"Receipt","params":{"paymentId":"01a2fab1-4116-7350-a2a6-f29790cad0da"}}',0,1796500800202),
('01a2fab1-4194-72a1-9fb2-062cfcbc7d32','01a2fab1-3eff-7557-91da-476c4479c19c','payment:01a2fab1-418e-753a-9ad7-8493b1baa555:completed','billing','Payment received','Your $80.00 payment with Visa •••• 4242 went through. Confirmation ID ST9M-FFEX-J9. Your balance is $40.00.','{"screen":"Receipt","params":{"paymentId":"01a2fab1-418e-753a-9ad7-8493b1baa555"}}',0,1796500800322),
('01a2fab1-41f9-745c-b56d-7dce22b7b1b5','01a2fab1-3e51-7368-95d6-f5fd19a7bbc3','outside:LBX-2','billing','Payment received','Payment by mail: $108.00. Your balance is $0.00.','{"screen":"Activity"}',0,1796932800090),
('01a2fab1-41fa-704d-ad45-4da529d5adbd','01a2fab1-3ee7-75b1-b94d-1b75dacd0079','outside:01a2fab1-40e7-74a4-831a-9a915a0b0fba','billing','Payment received','Payment: $70.00. Your balance is $70.00 credit.','{"screen":"Activity"}',0,1796932800090),
('01a2fab1-41fb-74dc-8ca0-133fd91d62c3','01a2fab1-3ee7-75b1-b94d-1b75dacd0079','outside:WEB-2','billing','Payment received','Payment: $20.00. Your balance is $90.00 credit.','{"screen":"Activity"}',0,1796932800090),
('01a2fab1-41fb-74dc-8ca0-1ad5afd661f9','01a2fab1-3eff-7557-91da-476c4479c19c','outside:LBX-3','billing','Payment received','Payment by mail: $40.00. Your balance is $0.00.','{"screen":"Activity"}',0,1796932800090),
('01a2fab1-420d-77da-9c72-721c6c22ea19','01a2fab1-3e78-76ca-ab1b-68b1079355d7','adjustment:ADJ-2','billing','You received a credit','Outage credit: $5.00. Your balance is $265.00.','{"screen":"Activity"}',0,1796932800109),
('01a2fab1-420f-70cc-868f-7a7a1edbb895','01a2fab1-3e97-75a4-aaec-f50695ce1a2c','adjustment:ADJ-1','billing','A charge was added to your account','Technician visit: $59.99, due Dec 20, 2026. Your balance is $59.99.','{"screen":"Activity"}',0,1796932800109),
('01a2fab1-421b-7745-803f-d06a5c41f321','01a2fab1-3eff-7557-91da-476c4479c19c','reversal:RV-1','billing','A payment was reversed','Refund (paid Dec 5, 2026): $30.00. Your balance is $30.00.','{"screen":"Activity"}',0,1797364800005),
('01a2fab1-4222-75df-8c55-caa56d5b0f8a','01a2fab1-3eff-7557-91da-476c4479c19c','reversal:RV-2','billing','A payment was reversed','Returned payment (paid Dec 9, 2026): $40.00. Your balance is $70.00.','{"screen":"Activity"}',0,1797364800014),
('01a2fab1-4265-7377-b4d3-1493d28242c8','01a2fab1-3e51-7368-95d6-f5fd19a7bbc3','statement:01a2fab1-4264-7765-b257-cf50b9994b16','billing','Your December statement is ready','The total is $115.00, due Jan 20, 2027. Your balance is $115.00.','{"screen":"Statement","params":{"statementId":"01a2fab1-4264-7765-b257-cf50b9994b16"}}',0,1798833600062),
('01a2fab1-4267-704c-9745-6905c9e99162','01a2fab1-3e97-75a4-aaec-f50695ce1a2c','statement:01a2fab1-4266-7123-a69f-6100c14ac666','billing','Your December statement is ready','The total is $179.99, due Jan 20, 2027. Your balance is $239.98.','{"screen":"Statement","params":{"statementId":"01a2fab1-4266-7123-a69f-6100c14ac666"}}',0,1798833600062),
('01a2fab1-4269-71c2-828e-5237288677a5','01a2fab1-3ee7-75b1-b94d-1b75dacd0079','statement:01a2fab1-4268-74dd-8321-61001fb79808','billing','Your December statement is ready','The total is $120.00, due Jan 20, 2027. Your balance is $30.00.','{"screen":"Statement","params":{"statementId":"01a2fab1-4268-74dd-8321-61001fb79808"}}',0,1798833600062),
('01a2fab1-426a-7707-b2b3-971da9d79ab3','01a2fab1-3f1b-703c-b053-bd389376c269','statement:01a2fab1-4269-71c2-828e-5922adaa8dab','billing','Your December statement is ready','The total is $120.00, due Jan 20, 2027. Your balance is $120.00.','{"screen":"Statement","params":{"statementId":"01a2fab1-4269-71c2-828e-5922adaa8dab"}}',0,1798833600062),
('01a2fab1-42b2-7046-9c0e-9c82288613a1','01a2fab1-3f32-735b-8313-70c2fed9b21a','autopay-on:01a2fab1-42af-76df-a65c-4d7ed4b06ef2','billing','AutoPay is on','AutoPay will pay your next bill with Visa •••• 4242. We will tell you the amount first. On Jan 1, 2027, 12:00 PM you agreed: "I authorize Cable Account to charge Visa •••• 4242 on each due date after today, for what is still owed on my statements that are due, including any that are past due. I will be told the amount and date first, and never charged more than that. I can turn AutoPay off in the app at any time before a charge."','{"screen":"Autopay"}',0,1798833600138),
('01a2fab1-4345-7236-a41f-7ddf12234134','01a2fab1-3f1b-703c-b053-bd389376c269','payment:01a2fab1-432e-71f8-ae0f-685b8df142a8:failed','billing','Payment failed','Your $20.00 payment with Visa •••• 4242 did not go through: We could not confirm this payment. Your balance is $120.00.','{"screen":"Receipt","params":{"paymentId":"01a2fab1-432e-71f8-ae0f-685b8df142a8"}}',0,1799438700144),
('01a2fab1-4355-74a9-9c49-12d79e0642f9','01a2fab1-3f1b-703c-b053-bd389376c269','payment:01a2fab1-432e-71f8-ae0f-685b8df142a8:completed:overruled','billing','Payment received','Your $20.00 payment with Visa •••• 4242 went through after all. Confirmation ID 7HDK-WFG4-75. Your balance is $100.00.','{"screen":"Receipt","params":{"paymentId":"01a2fab1-432e-71f8-ae0f-685b8df142a8"}}',0,1799445900160),
('01a2fab1-4430-770b-94f2-a0a8ec7a7412','01a2fab1-3e51-7368-95d6-f5fd19a7bbc3','statement:2026-12-01:1','billing','Your December statement was corrected','The total went from $115.00 to $120.00. Your balance is $120.00.','{"screen":"Statement","params":{"statementId":"01a2fab1-4264-7765-b257-cf50b9994b16"}}',0,1799524800057),
('01a2fab1-443a-765e-ac1c-93650c57c0d0','01a2fab1-3f32-735b-8313-70c2fed9b21a','autopay:01a2fab1-4433-74a1-9c0b-d56570d804de:01a2fab1-4432-74b7-a9c9-efe2d8092ced','billing','Your next AutoPay charge','AutoPay will charge $95.00 to Visa •••• 4242 on Jan 14.','{"screen":"Autopay"}',0,1799524800057),
('01a2fab1-443a-765e-ac1c-9953b00543c3','01a2fab1-3f32-735b-8313-70c2fed9b21a','statement:01a2fab1-4432-74b7-a9c9-efe2d8092ced','billing','Your December statement is ready','The total is $95.00, due Jan 14, 2027. Your balance is $95.00.','{"screen":"Statement","params":{"statementId":"01a2fab1-4432-74b7-a9c9-efe2d8092ced"}}',0,1799524800057),
('01a2fab1-459a-730a-8a33-bf4995f47865','01a2fab1-3e51-7368-95d6-f5fd19a7bbc3','add-on:01a2fab1-459a-730a-8a33-bb5a13299774:requested','account','Managed Wi-Fi is ordered','It costs $10.00 a month. We will tell you when it is active.','{"screen":"AddOns"}',0,1799524800421),
('01a2fab1-45d4-720e-a0f7-4bae2cf84eba','01a2fab1-3ebb-73f1-b475-0ff99a580366','deletion:01a2fab1-45d3-718b-9975-f6af1ab28bc0','account','We have your deletion request','Your login will stop working once it is carried out.',NULL,0,1799524800479);
CREATE UNIQUE INDEX "notifications_userId_noticeKey" on "notifications" ("userId", "noticeKey");
CREATE INDEX "notifications_userId_id" on "notifications" ("userId", "id");
CREATE INDEX "notifications_userId_isRead" on "notifications" ("userId", "isRead");
CREATE TABLE "emails" ("id" varchar(64) not null, "accountId" varchar(64) not null, "recipient" varchar(255) not null, "subject" mediumtext not null, "body" mediumtext not null, "createdAt" bigint not null, "sendAt" bigint not null, "expiresAt" bigint not null, constraint "emails_primary" primary key ("id"));
INSERT INTO "emails" VALUES
('01a2fab1-4430-770b-94f2-a56435227872','01a2fab1-3d56-77da-8746-92dd5fa6e214','pat1@example.com','Your December statement was corrected','The total went from $115.00 to $120.00. Your balance is $120.00.',1799524800057,1799524800057,1799784000057),
('01a2fab1-443a-765e-ac1c-963cf0aad79d','01a2fab1-3d59-748e-9644-15a5411e51fd','pat8@example.com','Your next AutoPay charge','AutoPay will charge $95.00 to Visa •••• 4242 on Jan 14.',1799524800057,1799524800057,1799784000057),
('01a2fab1-443a-765e-ac1c-9c7c84ccca03','01a2fab1-3d59-748e-9644-15a5411e51fd','pat8@example.com','Your December statement is ready','The total is $95.00, due Jan 14, 2027. Your balance is $95.00.',1799524800057,1799524800057,1799784000057),
('01a2fab1-46dd-701d-aa22-3240352c54f9','01a2fab1-3d57-7135-86e2-7de80d3c21bd','pat2@example.com','Your Cable Account code','Your code is SQNT23TM

Enter it in the app to choose a new password. It works once, for 10 minutes. If you did not ask for it, ignore this email and share the code with no one.',1799524800744,1799524800744,1799525400744);
CREATE INDEX "emails_sendAt" on "emails" ("sendAt");
CREATE INDEX "emails_accountId" on "emails" ("accountId");
CREATE TABLE "statements" ("id" varchar(64) not null, "accountId" varchar(64) not null, "periodStart" varchar(10) not null, "periodEnd" varchar(10) not null, "lineItems" mediumtext not null, "taxCents" bigint not null, "totalCents" bigint not null, "dueDate" varchar(10) not null, "revision" integer not null, "remainingCents" bigint not null, "remainingDueDate" varchar(10), "remindAt" bigint, "inOpening" integer, constraint "statements_primary" primary key ("id"));
INSERT INTO "statements" VALUES
('01a2fab1-3dda-73c3-9fa4-276d26a52b1e','01a2fab1-3d57-7135-86e2-7de80d3c21bd','2026-09-01','2026-09-30','[{"label":"Internet 500","amountCents":11000}]',0,11000,'2026-10-20',0,3500,'2026-11-20',NULL,1),
('01a2fab1-3ddd-73b6-a5b4-c41779779858','01a2fab1-3d57-7135-86e2-7de80d3c21bd','2026-10-01','2026-10-31','[{"label":"Internet 500","amountCents":11000}]',0,11000,'2026-11-20',0,11000,'2026-11-20',NULL,1),
('01a2fab1-402c-7268-9a7a-54707037e824','01a2fab1-3d56-77da-8746-92dd5fa6e214','2026-11-01','2026-11-30','[{"label":"Internet 500","amountCents":10800}]',0,10800,'2026-12-20',1,0,NULL,NULL,NULL),
('01a2fab1-4030-76e0-99a5-055db966b787','01a2fab1-3d57-7135-86e2-7de80d3c21bd','2026-11-01','2026-11-30','[{"label":"Internet 500","amountCents":12000}]',0,12000,'2026-12-20',0,12000,'2026-12-20',NULL,NULL),
('01a2fab1-4033-72fb-a628-216f33fe5209','01a2fab1-3d57-7135-86e2-86085a7560ca','2026-11-01','2026-11-30','[{"label":"Internet 500","amountCents":12000}]',0,12000,'2026-12-20',0,12000,'2026-12-20',NULL,NULL),
('01a2fab1-4035-711d-8c6b-1bae3f95de68','01a2fab1-3d58-7248-8bf0-823df8d9e03e','2026-11-01','2026-11-30','[{"label":"Internet 500","amountCents":12000}]',0,12000,'2026-12-20',0,0,NULL,NULL,NULL),
('01a2fab1-4038-76e4-a12b-f45fd85130ee','01a2fab1-3d58-7248-8bf0-84bde897170f','2026-11-01','2026-11-30','[{"label":"Internet 500","amountCents":12000}]',0,12000,'2026-12-20',0,7000,'2026-12-20',NULL,NULL),
('01a2fab1-40b0-7085-a90f-ed01c7fbe382','01a2fab1-3d57-7135-86e2-86085a7560ca','2026-11-03','2026-11-30','[{"label":"Internet 500","amountCents":10800}]',0,10800,'2026-12-24',0,10800,'2026-12-24',NULL,NULL),
('01a2fab1-4264-7765-b257-cf50b9994b16','01a2fab1-3d56-77da-8746-92dd5fa6e214','2026-12-01','2026-12-31','[{"label":"Internet 500","amountCents":12000}]',0,12000,'2027-01-20',1,12000,'2027-01-20',1800205200000,NULL),
('01a2fab1-4266-7123-a69f-6100c14ac666','01a2fab1-3d57-7135-86e2-83ff6704da8f','2026-12-01','2026-12-31','[{"label":"Internet 500","amountCents":12000},{"label":"Technician visit","amountCents":5999}]',0,17999,'2027-01-20',0,17999,'2027-01-20',1800205200000,NULL),
('01a2fab1-4268-74dd-8321-61001fb79808','01a2fab1-3d58-7248-8bf0-823df8d9e03e','2026-12-01','2026-12-31','[{"label":"Internet 500","amountCents":12000}]',0,12000,'2027-01-20',0,3000,'2027-01-20',1800205200000,NULL),
('01a2fab1-4269-71c2-828e-5922adaa8dab','01a2fab1-3d58-7248-8bf0-8bacca24e30a','2026-12-01','2026-12-31','[{"label":"Internet 500","amountCents":12000}]',0,12000,'2027-01-20',0,10000,'2027-01-20',1800205200000,NULL),
('01a2fab1-4432-74b7-a9c9-efe2d8092ced','01a2fab1-3d59-748e-9644-15a5411e51fd','2026-12-01','2026-12-31','[{"label":"Internet 500","amountCents":9500}]',0,9500,'2027-01-14',0,9500,'2027-01-14',1799686800000,NULL);
CREATE UNIQUE INDEX "statements_accountId_periodStart" on "statements" ("accountId", "periodStart");
CREATE INDEX "statements_remindAt" on "statements" ("remindAt");
CREATE TABLE "ledger" ("accountId" varchar(64) not null, "position" integer not null, "reference" varchar(255) not null, "kind" varchar(32) not null, "description" mediumtext not null, "amountCents" bigint not null, "balanceCents" bigint not null, "date" varchar(10) not null, "postedAt" bigint not null, "dueDate" varchar(10), "statementId" varchar(64), "paymentId" varchar(64), "reverses" varchar(255), constraint "ledger_primary" primary key ("accountId", "position"));
INSERT INTO "ledger" VALUES
('01a2fab1-3d56-77da-8746-92dd5fa6e214',1,'opening','opening','Opening balance',0,0,'2026-11-14',1794772800316,NULL,NULL,NULL,NULL),
('01a2fab1-3d57-7135-86e2-7de80d3c21bd',1,'opening','opening','Opening balance',15000,15000,'2026-11-14',1794772800316,'2026-11-20',NULL,NULL,NULL),
('01a2fab1-3d57-7135-86e2-83ff6704da8f',1,'opening','opening','Opening balance',0,0,'2026-11-14',1794772800316,NULL,NULL,NULL,NULL),
('01a2fab1-3d57-7135-86e2-86085a7560ca',1,'opening','opening','Opening balance',0,0,'2026-11-14',1794772800316,NULL,NULL,NULL,NULL),
('01a2fab1-3d58-7248-8bf0-823df8d9e03e',1,'opening','opening','Opening balance',0,0,'2026-11-14',1794772800316,NULL,NULL,NULL,NULL),
('01a2fab1-3d58-7248-8bf0-84bde897170f',1,'opening','opening','Opening balance',0,0,'2026-11-14',1794772800316,NULL,NULL,NULL,NULL),
('01a2fab1-3d58-7248-8bf0-8bacca24e30a',1,'opening','opening','Opening balance',0,0,'2026-11-14',1794772800316,NULL,NULL,NULL,NULL),
('01a2fab1-3d59-748e-9644-15a5411e51fd',1,'opening','opening','Opening balance',0,0,'2026-11-14',1794772800316,NULL,NULL,NULL,NULL),
('01a2fab1-3d56-77da-8746-92dd5fa6e214',2,'statement:2026-11-01','statement','November 2026 statement',12000,12000,'2026-12-01',1796155200060,NULL,'01a2fab1-402c-7268-9a7a-54707037e824',NULL,NULL),
('01a2fab1-3d57-7135-86e2-7de80d3c21bd',2,'statement:2026-11-01','statement','November 2026 statement',12000,27000,'2026-12-01',1796155200060,NULL,'01a2fab1-4030-76e0-99a5-055db966b787',NULL,NULL),
('01a2fab1-3d57-7135-86e2-86085a7560ca',2,'statement:2026-11-01','statement','November 2026 statement',12000,12000,'2026-12-01',1796155200060,NULL,'01a2fab1-4033-72fb-a628-216f33fe5209',NULL,NULL),
('01a2fab1-3d58-7248-8bf0-823df8d9e03e',2,'statement:2026-11-01','statement','November 2026 statement',12000,12000,'2026-12-01',1796155200060,NULL,'01a2fab1-4035-711d-8c6b-1bae3f95de68',NULL,NULL),
('01a2fab1-3d58-7248-8bf0-84bde897170f',2,'statement:2026-11-01','statement','November 2026 statement',12000,12000,'2026-12-01',1796155200060,NULL,'01a2fab1-4038-76e4-a12b-f45fd85130ee',NULL,NULL),
('01a2fab1-3d56-77da-8746-92dd5fa6e214',3,'statement:2026-11-01:1','correction','Correction to the November 2026 statement',-1200,10800,'2026-12-05',1796500800091,NULL,'01a2fab1-402c-7268-9a7a-54707037e824',NULL,NULL),
('01a2fab1-3d57-7135-86e2-86085a7560ca',3,'statement:2026-11-03','statement','November 2026 statement',10800,22800,'2026-12-05',1796500800091,NULL,'01a2fab1-40b0-7085-a90f-ed01c7fbe382',NULL,NULL),
('01a2fab1-3d58-7248-8bf0-823df8d9e03e',3,'payment:SN8J-P7W4-7T','payment','Payment with Visa •••• 4242',-7000,5000,'2026-12-05',1796500800156,NULL,NULL,'01a2fab1-40e7-74a4-831a-9a915a0b0fba',NULL),
('01a2fab1-3d58-7248-8bf0-823df8d9e03e',4,'payment:DK3Y-YJXR-XZ','payment','Payment with Visa •••• 4242',-3000,2000,'2026-12-05',1796500800187,NULL,NULL,'01a2fab1-4102-7148-a6ac-5cf36c67d541',NULL),
('01a2fab1-3d58-7248-8bf0-823df8d9e03e',5,'payment:VJ9C-JASZ-DS','payment','Payment with Visa •••• 4242',-2000,0,'2026-12-05',1796500800202,NULL,NULL,'01a2fab1-4116-7350-a2a6-f29790cad0da',NULL),
('01a2fab1-3d58-7248-8bf0-84bde897170f',3,'payment:ST9M-FFEX-J9','payment','Payment with Visa •••• 4242',-8000,4000,'2026-12-05',1796500800322,NULL,NULL,'01a2fab1-418e-753a-9ad7-8493b1baa555',NULL),
('01a2fab1-3d56-77da-8746-92dd5fa6e214',4,'outside:LBX-2','outside_payment','Payment by mail',-10800,0,'2026-12-09',1796932800090,NULL,NULL,NULL,NULL),
('01a2fab1-3d58-7248-8bf0-823df8d9e03e',6,'outside:01a2fab1-40e7-74a4-831a-9a915a0b0fba','outside_payment','Payment',-7000,-7000,'2026-12-05',1796932800090,NULL,NULL,NULL,NULL),
('01a2fab1-3d58-7248-8bf0-823df8d9e03e',7,'outside:WEB-2','outside_payment','Payment',-2000,-9000,'2026-12-06',1796932800090,NULL,NULL,NULL,NULL),
('01a2fab1-3d58-7248-8bf0-84bde897170f',4,'outside:LBX-3','outside_payment','Payment by mail',-4000,0,'2026-12-09',1796932800090,NULL,NULL,NULL,NULL),
('01a2fab1-3d57-7135-86e2-7de80d3c21bd',3,'adjustment:ADJ-2','adjustment','Outage credit',-500,26500,'2026-12-10',1796932800109,NULL,NULL,NULL,NULL),
('01a2fab1-3d57-7135-86e2-83ff6704da8f',2,'adjustment:ADJ-1','adjustment','Technician visit',5999,5999,'2026-12-10',1796932800109,'2026-12-20',NULL,NULL,NULL),
('01a2fab1-3d58-7248-8bf0-84bde897170f',5,'reversal:RV-1','reversal','Refund (paid Dec 5, 2026)',3000,3000,'2026-12-15',1797364800005,NULL,NULL,'01a2fab1-418e-753a-9ad7-8493b1baa555','payment:ST9M-FFEX-J9'),
('01a2fab1-3d58-7248-8bf0-84bde897170f',6,'reversal:RV-2','reversal','Returned payment (paid Dec 9, 2026)',4000,7000,'2026-12-15',1797364800014,NULL,NULL,NULL,'outside:LBX-3'),
('01a2fab1-3d56-77da-8746-92dd5fa6e214',5,'statement:2026-12-01','statement','December 2026 statement',11500,11500,'2027-01-01',1798833600062,NULL,'01a2fab1-4264-7765-b257-cf50b9994b16',NULL,NULL),
('01a2fab1-3d57-7135-86e2-83ff6704da8f',3,'statement:2026-12-01','statement','December 2026 statement',17999,23998,'2027-01-01',1798833600062,NULL,'01a2fab1-4266-7123-a69f-6100c14ac666',NULL,NULL),
('01a2fab1-3d58-7248-8bf0-823df8d9e03e',8,'statement:2026-12-01','statement','December 2026 statement',12000,3000,'2027-01-01',1798833600062,NULL,'01a2fab1-4268-74dd-8321-61001fb79808',NULL,NULL),
('01a2fab1-3d58-7248-8bf0-8bacca24e30a',2,'statement:2026-12-01','statement','December 2026 statement',12000,12000,'2027-01-01',1798833600062,NULL,'01a2fab1-4269-71c2-828e-5922adaa8dab',NULL,NULL),
('01a2fab1-3d58-7248-8bf0-8bacca24e30a',3,'payment:7HDK-WFG4-75','payment','Payment with Visa •••• 4242',-2000,10000,'2027-01-08',1799445900160,NULL,NULL,'01a2fab1-432e-71f8-ae0f-685b8df142a8',NULL),
('01a2fab1-3d56-77da-8746-92dd5fa6e214',6,'statement:2026-12-01:1','correction','Correction to the December 2026 statement',500,12000,'2027-01-09',1799524800057,'2027-01-19','01a2fab1-4264-7765-b257-cf50b9994b16',NULL,NULL),
('01a2fab1-3d59-748e-9644-15a5411e51fd',2,'statement:2026-12-01','statement','December 2026 statement',9500,9500,'2027-01-01',1799524800057,NULL,'01a2fab1-4432-74b7-a9c9-efe2d8092ced',NULL,NULL);
CREATE UNIQUE INDEX "ledger_accountId_reference" on "ledger" ("accountId", "reference");
CREATE TABLE "payment_methods" ("id" varchar(64) not null, "accountId" varchar(64) not null, "slot" integer, "standing" varchar(32) not null, "customerId" varchar(64) not null, "providerCardId" varchar(64) not null, "brand" varchar(64) not null, "last4" varchar(32) not null, "expMonth" integer not null, "expYear" integer not null, "isDefault" integer not null, "createdAt" bigint not null, "removeAt" bigint, "remindAt" bigint, constraint "payment_methods_primary" primary key ("id"));
INSERT INTO "payment_methods" VALUES
('01a2fab1-3f85-7101-93e0-c25660af140b','01a2fab1-3d56-77da-8746-92dd5fa6e214',1,'saved','account_01a2fab1-3d56-77da-8746-92dd5fa6e214','pm_24679e106d1f71da7ee0','Visa','4242',8,2049,1,1794772800783,NULL,2511446400000),
('01a2fab1-3fa3-76c0-9ba7-62ea7e76aeca','01a2fab1-3d58-7248-8bf0-823df8d9e03e',1,'saved','account_01a2fab1-3d58-7248-8bf0-823df8d9e03e','pm_cf201c02a13d4f8c660a','Visa','4242',8,2049,1,1794772800813,NULL,2511446400000),
('01a2fab1-3fc0-75cf-9761-54cc6e40c77c','01a2fab1-3d58-7248-8bf0-84bde897170f',1,'saved','account_01a2fab1-3d58-7248-8bf0-84bde897170f','pm_0e52a7e1f31f0229baa8','Visa','4242',8,2049,1,1794772800841,NULL,2511446400000),
('01a2fab1-3fd2-702e-abc6-fd14500111ed','01a2fab1-3d58-7248-8bf0-8bacca24e30a',1,'saved','account_01a2fab1-3d58-7248-8bf0-8bacca24e30a','pm_40d0172c8b6de79a5686','Visa','4242',8,2049,1,1794772800860,NULL,2511446400000),
('01a2fab1-3fea-7647-ae79-845c5d36583c','01a2fab1-3d59-748e-9644-15a5411e51fd',1,'saved','account_01a2fab1-3d59-748e-9644-15a5411e51fd','pm_2e416d5a1e9b2b0ad78b','Visa','4242',8,2049,1,1794772800883,NULL,2511446400000),
('01a2fab1-4530-7338-a36f-805e509d8f55','01a2fab1-3d57-7135-86e2-83ff6704da8f',1,'saved','account_01a2fab1-3d57-7135-86e2-83ff6704da8f','pm_ac6644d642ad668cf1a1','Visa','4242',8,2049,1,1799524800316,NULL,2511446400000);
CREATE UNIQUE INDEX "payment_methods_accountId_slot" on "payment_methods" ("accountId", "slot");
CREATE UNIQUE INDEX "payment_methods_accountId_providerCardId" on "payment_methods" ("accountId", "providerCardId");
CREATE INDEX "payment_methods_removeAt" on "payment_methods" ("removeAt");
CREATE INDEX "payment_methods_remindAt" on "payment_methods" ("remindAt");
CREATE TABLE "card_forms" ("id" varchar(64) not null, "accountId" varchar(64) not null, "customerId" varchar(64) not null, "save" integer not null, "link" mediumtext not null, "status" varchar(32) not null, "methodId" varchar(64), "failureReason" mediumtext, "createdAt" bigint not null, "checkAt" bigint, constraint "card_forms_primary" primary key ("id"));
INSERT INTO "card_forms" VALUES
('pay_J386JKFQ4YY6N4S8JFJ5AR5RG6','01a2fab1-3d57-7135-86e2-83ff6704da8f','account_01a2fab1-3d57-7135-86e2-83ff6704da8f',1,'http://127.0.0.1:37125/payment_link/s/pay_J386JKFQ4YY6N4S8JFJ5AR5RG6','completed','01a2fab1-4530-7338-a36f-805e509d8f55',NULL,1799524800302,NULL);
CREATE INDEX "card_forms_accountId_status" on "card_forms" ("accountId", "status");
CREATE INDEX "card_forms_checkAt" on "card_forms" ("checkAt");
CREATE INDEX "card_forms_createdAt" on "card_forms" ("createdAt");
CREATE TABLE "payments" ("id" varchar(64) not null, "accountId" varchar(64) not null, "idempotencyKey" varchar(64) not null, "pendingAccountId" varchar(64), "amountCents" bigint not null, "methodId" varchar(64) not null, "customerId" varchar(64) not null, "providerCardId" varchar(64) not null, "brand" varchar(64) not null, "last4" varchar(32) not null, "status" varchar(32) not null, "providerPaymentId" varchar(64) not null, "confirmationId" varchar(32) not null, "failureReason" mediumtext, "appliedTo" mediumtext, "balanceAfterCents" bigint, "reversedCents" bigint not null, "createdAt" bigint not null, "lastSentAt" bigint not null, "stuckSince" bigint, "settledAt" bigint, "recheckUntil" bigint, "checkAt" bigint, "exportSequence" bigint, "isAutopay" integer, constraint "payments_primary" primary key ("id"));
INSERT INTO "payments" VALUES
('01a2fab1-40e7-74a4-831a-9a915a0b0fba','01a2fab1-3d58-7248-8bf0-823df8d9e03e','f85683ea-9537-4634-8f29-a9fd53eddc55',NULL,7000,'01a2fab1-3fa3-76c0-9ba7-62ea7e76aeca','account_01a2fab1-3d58-7248-8bf0-823df8d9e03e','pm_cf201c02a13d4f8c660a','Visa','4242','completed','pay_4CZ6F5MM4XR7WKXSEJKXG4GE23','SN8J-P7W4-7T',NULL,'November statement',5000,0,1796500800146,1796500800146,NULL,1796500800156,NULL,NULL,1796500800329,0),
('01a2fab1-4102-7148-a6ac-5cf36c67d541','01a2fab1-3d58-7248-8bf0-823df8d9e03e','96882f6d-9ade-487c-b66c-b8c1afa15634',NULL,3000,'01a2fab1-3fa3-76c0-9ba7-62ea7e76aeca','account_01a2fab1-3d58-7248-8bf0-823df8d9e03e','pm_cf201c02a13d4f8c660a','Visa','4242','completed','pay_N3YZ9DCRJEWEEV2G2PZEXDVB9Z','DK3Y-YJXR-XZ',NULL,'November statement',2000,0,1796500800177,1796500800177,NULL,1796500800187,NULL,NULL,1796500800330,0),
('01a2fab1-4116-7350-a2a6-f29790cad0da','01a2fab1-3d58-7248-8bf0-823df8d9e03e','ef86dbf8-5b4f-4d80-9811-7e2fe6607818',NULL,2000,'01a2fab1-3fa3-76c0-9ba7-62ea7e76aeca','account_01a2fab1-3d58-7248-8bf0-823df8d9e03e','pm_cf201c02a13d4f8c660a','Visa','4242','completed','pay_RM8AHVZ724PSC7NX4JXBB4VKHW','VJ9C-JASZ-DS',NULL,'November statement',0,0,1796500800196,1796500800196,NULL,1796500800202,NULL,NULL,1796500800331,0),
('01a2fab1-418e-753a-9ad7-8493b1baa555','01a2fab1-3d58-7248-8bf0-84bde897170f','43dae96a-98e2-47f8-b754-16514d334c2b',NULL,8000,'01a2fab1-3fc0-75cf-9761-54cc6e40c77c','account_01a2fab1-3d58-7248-8bf0-84bde897170f','pm_0e52a7e1f31f0229baa8','Visa','4242','completed','pay_PJT5QNM22JSFA5SW7WH5KXSMRR','ST9M-FFEX-J9',NULL,'November statement',4000,3000,1796500800317,1796500800317,NULL,1796500800322,NULL,NULL,NULL,0),
('01a2fab1-432e-71f8-ae0f-685b8df142a8','01a2fab1-3d58-7248-8bf0-8bacca24e30a','e793deb4-acbd-4268-bb29-1604c80358e2',NULL,2000,'01a2fab1-3fd2-702e-abc6-fd14500111ed','account_01a2fab1-3d58-7248-8bf0-8bacca24e30a','pm_40d0172c8b6de79a5686','Visa','4242','completed','pay_PFMB7FNQK8EDE2YB7QWWZ7HYDR','7HDK-WFG4-75',NULL,'December statement',10000,0,1799434800121,1799434800121,NULL,1799445900160,NULL,NULL,NULL,0),
('01a2fab1-44ae-75e1-930e-f84760350802','01a2fab1-3d58-7248-8bf0-8bacca24e30a','841ea7e2-14cd-4500-ba5a-db5e0fbda31a','01a2fab1-3d58-7248-8bf0-8bacca24e30a',10000,'01a2fab1-3fd2-702e-abc6-fd14500111ed','account_01a2fab1-3d58-7248-8bf0-8bacca24e30a','pm_40d0172c8b6de79a5686','Visa','4242','pending','pay_HKP86V2ZDGSZMP8GHJ3FS8798M','F8HY-QCV9-XW',NULL,NULL,NULL,0,1799524800185,1799524800185,NULL,NULL,NULL,1799524805185,NULL,0);
CREATE UNIQUE INDEX "payments_accountId_idempotencyKey" on "payments" ("accountId", "idempotencyKey");
CREATE UNIQUE INDEX "payments_pendingAccountId" on "payments" ("pendingAccountId");
CREATE UNIQUE INDEX "payments_providerPaymentId" on "payments" ("providerPaymentId");
CREATE UNIQUE INDEX "payments_confirmationId" on "payments" ("confirmationId");
CREATE INDEX "payments_accountId_createdAt" on "payments" ("accountId", "createdAt");
CREATE INDEX "payments_checkAt" on "payments" ("checkAt");
CREATE TABLE "operator_alerts" ("id" varchar(64) not null, "paymentId" varchar(64) not null, "message" mediumtext not null, "createdAt" bigint not null, constraint "operator_alerts_primary" primary key ("id"));
INSERT INTO "operator_alerts" VALUES
('01a2fab1-4355-74a9-9c49-188aeedbeb28','01a2fab1-432e-71f8-ae0f-685b8df142a8','This payment was marked failed, but the processor reports it completed. The ledger now follows the processor.',1799445900160);
CREATE TABLE "cycles" ("accountId" varchar(64) not null, "cycleStart" varchar(10) not null, "cycleEnd" varchar(10) not null, "startsAt" bigint not null, "name" varchar(255) not null, "downMbps" integer not null, "upMbps" integer not null, "allowanceGb" integer not null, "overage" varchar(255), "usedHundredths" bigint not null, "reportedDays" integer not null, "sumOfSquares" bigint not null, "alertedPercent" integer not null, constraint "cycles_primary" primary key ("accountId", "cycleStart"));
INSERT INTO "cycles" VALUES
('01a2fab1-3d56-77da-8746-92dd5fa6e214','2027-01-01','2027-01-31',1798790400000,'Internet 500',500,20,1024,NULL,7565,2,29440225,0);
CREATE TABLE "readings" ("accountId" varchar(64) not null, "date" varchar(10) not null, "hundredths" integer not null, constraint "readings_primary" primary key ("accountId", "date"));
INSERT INTO "readings" VALUES
('01a2fab1-3d56-77da-8746-92dd5fa6e214','2027-01-01',3140),
('01a2fab1-3d56-77da-8746-92dd5fa6e214','2027-01-02',4425);
CREATE TABLE "meters" ("accountId" varchar(64) not null, "measuredThrough" bigint not null, constraint "meters_primary" primary key ("accountId"));
INSERT INTO "meters" VALUES
('01a2fab1-3d56-77da-8746-92dd5fa6e214',1798963200000);
CREATE TABLE "outages" ("id" varchar(64) not null, "zip" varchar(32) not null, "service" varchar(32) not null, "status" varchar(32) not null, "description" mediumtext not null, "startedAt" bigint not null, "etaAt" bigint, "resolvedAt" bigint, constraint "outages_primary" primary key ("id"));
INSERT INTO "outages" VALUES
('cut','90012','internet','repairing','A cut cable.',1577836800000,NULL,NULL);
CREATE INDEX "outages_zip_resolvedAt" on "outages" ("zip", "resolvedAt");
CREATE TABLE "devices" ("id" varchar(64) not null, "accountId" varchar(64) not null, "mac" varchar(32) not null, "type" varchar(32) not null, "model" varchar(255) not null, "label" varchar(255), "online" integer not null, "managementAddress" varchar(64), constraint "devices_primary" primary key ("id"));
INSERT INTO "devices" VALUES
('01a2fab1-454f-738f-8f25-182317c91980','01a2fab1-3d56-77da-8746-92dd5fa6e214','00:00:5E:00:53:01','modem','CM8200',NULL,1,NULL);
CREATE UNIQUE INDEX "devices_accountId_mac" on "devices" ("accountId", "mac");
CREATE TABLE "refreshes" ("id" varchar(64) not null, "deviceId" varchar(64) not null, "accountId" varchar(64) not null, "status" varchar(32) not null, "failure" varchar(32), "managementAddress" varchar(64), "queued" integer, "requestedAt" bigint not null, "orderedAt" bigint, "uptimeBeforeMs" bigint, "finishedAt" bigint, "fixed" integer, "probeAt" bigint, "expiresAt" bigint, constraint "refreshes_primary" primary key ("id"));
INSERT INTO "refreshes" VALUES
('01a2fab1-4571-719f-a262-7bf9aef5253a','01a2fab1-454f-738f-8f25-182317c91980','01a2fab1-3d56-77da-8746-92dd5fa6e214','pending',NULL,NULL,1,1799524800380,NULL,NULL,NULL,NULL,NULL,1799525400380);
CREATE INDEX "refreshes_deviceId_requestedAt" on "refreshes" ("deviceId", "requestedAt");
CREATE INDEX "refreshes_queued_requestedAt" on "refreshes" ("queued", "requestedAt");
CREATE INDEX "refreshes_probeAt" on "refreshes" ("probeAt");
CREATE INDEX "refreshes_expiresAt" on "refreshes" ("expiresAt");
CREATE TABLE "articles" ("id" varchar(64) not null, "content" mediumtext, "updatedAt" bigint not null, "votes" integer, "helpfulVotes" integer, constraint "articles_primary" primary key ("id"));
INSERT INTO "articles" VALUES
('audio-language',NULL,1799524800500,NULL,NULL),
('bill-went-up',NULL,1799524800510,NULL,NULL),
('black-or-frozen-picture',NULL,1799524800514,NULL,NULL),
('buffering-and-lag',NULL,1799524800518,NULL,NULL),
('call-quality',NULL,1799524800521,NULL,NULL),
('calling-features',NULL,1799524800525,NULL,NULL),
('cancel-service',NULL,1799524800527,NULL,NULL),
('cards-and-declines',NULL,1799524800530,NULL,NULL),
('change-plan',NULL,1799524800532,NULL,NULL),
('closed-captions',NULL,1799524800534,NULL,NULL),
('contact-support',NULL,1799524800536,NULL,NULL),
('data-allowance',NULL,1799524800538,NULL,NULL),
('device-wont-connect',NULL,1799524800540,NULL,NULL),
('emergency-calls',NULL,1799524800542,NULL,NULL),
('guide-and-on-demand',NULL,1799524800545,NULL,NULL),
('high-data-use',NULL,1799524800547,NULL,NULL),
('incoming-calls',NULL,1799524800551,NULL,NULL),
('internet-keeps-dropping',NULL,1799524800554,NULL,NULL),
('late-payment',NULL,1799524800556,NULL,NULL),
('missing-channels',NULL,1799524800558,NULL,NULL),
('modem-lights',NULL,1799524800560,NULL,NULL),
('moving',NULL,1799524800562,NULL,NULL),
('no-dial-tone',NULL,1799524800564,NULL,NULL),
('no-internet','{"service":"internet","alsoIn":[],"title":"No Internet connection","keywords":["internet is down","internet is out","internet not working","wifi not working","wifi is down","no wifi","can''t get online","can''t connect","offline","connected without internet","nothing loads","websites won''t load","pages won''t open","lost connection","no service","dead","stopped working","DNS error","web browser","internet went out","no connection","all devices offline","modem offline","ethernet not working","no internet access","exclamation mark on wifi icon"],"bodyHtml":"<p>Follow these steps when none of your devices can get online. If only one is affected, see <a href=\"guide:device-wont-connect\">One device won''t connect</a>.</p>\n<h2>Step 1: Check for an outage</h2>\n<p>Turn off Wi-Fi on your phone so that it uses mobile data, then open <a href=\"app:Outages\">Outages</a> in this app. If Internet is out in your area, nothing at home will fix it, and service returns by itself after the repair.</p>\n<h2>Step 2: Check power and cables</h2>\n<p>The modem''s power light should be on. If it is dark, try another outlet, one that no wall switch controls. Tighten the round coaxial cable by hand at the modem and at the wall. If you have a separate router, push its Ethernet cable in at both ends until it clicks.</p>\n<h2>Step 3: Restart the modem</h2>\n<p><a href=\"app:Equipment\">Refresh the modem from this app</a>, or unplug it for 30 seconds and plug it back in. Allow about 5 minutes. Home phone service, including 911, is off meanwhile. Don''t press the recessed Reset button, which erases your Wi-Fi settings.</p>\n<h2>Step 4: Restart the router</h2>\n<p>Skip this if the modem also provides your Wi-Fi. Otherwise, wait until the modem''s Online light is steady, unplug the router for 30 seconds, and give it 2 minutes to start.</p>\n<h2>Step 5: Test the connection</h2>\n<p>Rejoin your Wi-Fi and open two different websites. If they fail, connect a computer to the router with an Ethernet cable. If the cable works, the fault is in <a href=\"guide:wifi-coverage\">the Wi-Fi</a> and the line is fine.</p>\n<h2>Still offline?</h2>\n<p>If the Online light is still off or blinking after 20 minutes, the signal probably isn''t reaching the modem. <a href=\"app:Contact\">Contact us</a> and say <a href=\"guide:modem-lights\">which lights are on</a>. A technician may need to test the line.</p>"}',1799502247862,1,1),
('outages',NULL,1799524800567,NULL,NULL),
('own-modem',NULL,1799524800569,NULL,NULL),
('parental-controls',NULL,1799524800571,NULL,NULL),
('paying-your-bill',NULL,1799524800573,NULL,NULL),
('picture-size',NULL,1799524800576,NULL,NULL),
('pixelated-picture',NULL,1799524800579,NULL,NULL),
('program-remote',NULL,1799524800581,NULL,NULL),
('reading-your-bill',NULL,1799524800583,NULL,NULL),
('recordings',NULL,1799524800584,NULL,NULL),
('remote-not-working',NULL,1799524800586,NULL,NULL),
('restart-or-reset',NULL,1799524800588,NULL,NULL),
('return-equipment',NULL,1799524800593,NULL,NULL),
('set-up-equipment',NULL,1799524800595,NULL,NULL),
('signing-in',NULL,1799524800597,NULL,NULL),
('slow-internet',NULL,1799524800599,NULL,NULL),
('sound-problems',NULL,1799524800601,NULL,NULL),
('technician-visits',NULL,1799524800603,NULL,NULL),
('tv-no-signal',NULL,1799524800607,NULL,NULL),
('unwanted-calls',NULL,1799524800610,NULL,NULL),
('voicemail',NULL,1799524800612,NULL,NULL),
('wifi-coverage',NULL,1799524800614,NULL,NULL),
('wifi-password',NULL,1799524800615,NULL,NULL),
('wifi-security',NULL,1799524800617,NULL,NULL),
('wrong-charge',NULL,1799524800622,NULL,NULL);
CREATE TABLE "article_votes" ("articleId" varchar(64) not null, "accountId" varchar(64) not null, "helpful" integer not null, constraint "article_votes_primary" primary key ("articleId", "accountId"));
INSERT INTO "article_votes" VALUES
('no-internet','01a2fab1-3d56-77da-8746-92dd5fa6e214',1);
CREATE TABLE "help_library" ("id" integer not null, "version" varchar(64) not null, constraint "help_library_primary" primary key ("id"));
INSERT INTO "help_library" VALUES
(1,'01a2fab1-4663-7388-a889-a4f986d30198');
CREATE TABLE "outage_watches" ("id" varchar(64) not null, "outageId" varchar(64) not null, "accountId" varchar(64) not null, "notifyAt" bigint, constraint "outage_watches_primary" primary key ("id"));
INSERT INTO "outage_watches" VALUES
('01a2fab1-457b-7382-a23e-54d662ef2b4b','cut','01a2fab1-3d56-77da-8746-92dd5fa6e214',NULL);
CREATE UNIQUE INDEX "outage_watches_outageId_accountId" on "outage_watches" ("outageId", "accountId");
CREATE INDEX "outage_watches_accountId" on "outage_watches" ("accountId");
CREATE INDEX "outage_watches_notifyAt" on "outage_watches" ("notifyAt");
CREATE TABLE "appointments" ("id" varchar(64) not null, "accountId" varchar(64) not null, "reference" varchar(64) not null, "windowStart" bigint not null, "windowEnd" bigint not null, "reason" varchar(255) not null, "status" varchar(32) not null, "shownUntil" bigint, "remindAt" bigint, constraint "appointments_primary" primary key ("id"));
INSERT INTO "appointments" VALUES
('01a2fab1-4582-75ac-88be-39d442422e42','01a2fab1-3d56-77da-8746-92dd5fa6e214','visit',1800892800000,1800900000000,'Check the outlet','scheduled',1800900000000,1800810000000);
CREATE UNIQUE INDEX "appointments_accountId_reference" on "appointments" ("accountId", "reference");
CREATE INDEX "appointments_accountId_shownUntil" on "appointments" ("accountId", "shownUntil");
CREATE INDEX "appointments_remindAt" on "appointments" ("remindAt");
CREATE TABLE "payment_centers" ("id" varchar(64) not null, "facts" mediumtext not null, constraint "payment_centers_primary" primary key ("id"));
INSERT INTO "payment_centers" VALUES
('one','{"lat":34.05,"lng":-118.25,"name":"Main Street Store","address":"1 Main St","hours":"Daily","methods":["Cash"]}');
CREATE TABLE "add_ons" ("id" varchar(64) not null, "name" varchar(255) not null, "monthlyCents" bigint not null, "terms" mediumtext not null, constraint "add_ons_primary" primary key ("id"));
INSERT INTO "add_ons" VALUES
('wifi','Managed Wi-Fi',1000,'Cancel at any time.');
CREATE TABLE "add_on_zips" ("zip" varchar(32) not null, "addOnId" varchar(64) not null, constraint "add_on_zips_primary" primary key ("zip", "addOnId"));
INSERT INTO "add_on_zips" VALUES
('90012','wifi');
CREATE INDEX "add_on_zips_addOnId" on "add_on_zips" ("addOnId");
CREATE TABLE "add_on_orders" ("id" varchar(64) not null, "accountId" varchar(64) not null, "addOnId" varchar(64) not null, "heldAddOnId" varchar(64), "status" varchar(32) not null, "name" varchar(255) not null, "monthlyCents" bigint not null, "terms" mediumtext not null, "createdAt" bigint not null, "exportSequence" bigint, constraint "add_on_orders_primary" primary key ("id"));
INSERT INTO "add_on_orders" VALUES
('01a2fab1-459a-730a-8a33-bb5a13299774','01a2fab1-3d56-77da-8746-92dd5fa6e214','wifi','wifi','requested','Managed Wi-Fi',1000,'Cancel at any time.',1799524800421,NULL);
CREATE UNIQUE INDEX "add_on_orders_accountId_heldAddOnId" on "add_on_orders" ("accountId", "heldAddOnId");
CREATE TABLE "text_consents" ("id" varchar(64) not null, "accountId" varchar(64) not null, "number" varchar(32) not null, "status" varchar(32) not null, "wording" mediumtext not null, "createdAt" bigint not null, "exportSequence" bigint, constraint "text_consents_primary" primary key ("id"));
INSERT INTO "text_consents" VALUES
('01a2fab1-45aa-7366-8fc5-1067f732ae8d','01a2fab1-3d56-77da-8746-92dd5fa6e214','2135550142','given','I agree to receive texts about my account from Cable Account at this number. Message and data rates may apply. Consent is not a condition of service, and I can withdraw it at any time.',1799524800437,NULL);
CREATE TABLE "feedback" ("id" varchar(64) not null, "accountId" varchar(64) not null, "rating" integer not null, "category" varchar(32) not null, "comment" mediumtext not null, "createdAt" bigint not null, "exportSequence" bigint, constraint "feedback_primary" primary key ("id"));
INSERT INTO "feedback" VALUES
('01a2fab1-45af-7723-82af-0ac602c79d8c','01a2fab1-3d56-77da-8746-92dd5fa6e214',4,'app','Très bien 👍',1799524800442,NULL);
CREATE TABLE "deletion_requests" ("id" varchar(64) not null, "accountId" varchar(64) not null, "openAccountId" varchar(64), "status" varchar(32) not null, "createdAt" bigint not null, "exportSequence" bigint, constraint "deletion_requests_primary" primary key ("id"));
INSERT INTO "deletion_requests" VALUES
('01a2fab1-45d3-718b-9975-f6af1ab28bc0','01a2fab1-3d57-7135-86e2-86085a7560ca','01a2fab1-3d57-7135-86e2-86085a7560ca','requested',1799524800479,NULL);
CREATE UNIQUE INDEX "deletion_requests_openAccountId" on "deletion_requests" ("openAccountId");
CREATE TABLE "chats" ("id" varchar(64) not null, "accountId" varchar(64) not null, "openAccountId" varchar(64), "status" varchar(32) not null, "agentName" varchar(255), "lastSequence" integer not null, "idleAt" bigint, constraint "chats_primary" primary key ("id"));
INSERT INTO "chats" VALUES
('01a2fab1-45d7-71ac-8981-05cb19be28b6','01a2fab1-3d56-77da-8746-92dd5fa6e214','01a2fab1-3d56-77da-8746-92dd5fa6e214','active','Support',1,1799611200490);
CREATE UNIQUE INDEX "chats_openAccountId" on "chats" ("openAccountId");
CREATE INDEX "chats_accountId" on "chats" ("accountId");
CREATE INDEX "chats_status_id" on "chats" ("status", "id");
CREATE INDEX "chats_idleAt" on "chats" ("idleAt");
CREATE TABLE "chat_messages" ("chatId" varchar(64) not null, "sequence" integer not null, "id" varchar(64) not null, "sender" varchar(32) not null, "text" mediumtext not null, constraint "chat_messages_primary" primary key ("chatId", "sequence"));
INSERT INTO "chat_messages" VALUES
('01a2fab1-45d7-71ac-8981-05cb19be28b6',1,'m1','agent','How can I help?');
CREATE UNIQUE INDEX "chat_messages_chatId_sender_id" on "chat_messages" ("chatId", "sender", "id");
CREATE TABLE "agent_presence" ("id" integer not null, "seenAt" bigint not null, constraint "agent_presence_primary" primary key ("id"));
INSERT INTO "agent_presence" VALUES
(1,0);
CREATE INDEX "payments_exportSequence_id" on "payments" ("exportSequence", "id");
CREATE INDEX "add_on_orders_exportSequence_id" on "add_on_orders" ("exportSequence", "id");
CREATE INDEX "text_consents_exportSequence_id" on "text_consents" ("exportSequence", "id");
CREATE INDEX "feedback_exportSequence_id" on "feedback" ("exportSequence", "id");
CREATE INDEX "deletion_requests_exportSequence_id" on "deletion_requests" ("exportSequence", "id");
CREATE TABLE "export_counter" ("id" integer not null, "sequence" bigint not null, constraint "export_counter_primary" primary key ("id"));
INSERT INTO "export_counter" VALUES
(1,1796500800332);
CREATE INDEX "accounts_autopayId" on "accounts" ("autopayId");
CREATE TABLE "autopay_authorizations" ("id" varchar(64) not null, "accountId" varchar(64) not null, "methodId" varchar(64) not null, "maxCents" bigint, "wording" mediumtext not null, "createdAt" bigint not null, "endedAt" bigint, constraint "autopay_authorizations_primary" primary key ("id"));
INSERT INTO "autopay_authorizations" VALUES
('01a2fab1-42af-76df-a65c-4d7ed4b06ef2','01a2fab1-3d59-748e-9644-15a5411e51fd','01a2fab1-3fea-7647-ae79-845c5d36583c',NULL,'I authorize Cable Account to charge Visa •••• 4242 on each due date after today, for what is still owed on my statements that are due, including any that are past due. I will be told the amount and date first, and never charged more than that. I can turn AutoPay off in the app at any time before a charge.',1798833600138,NULL);
CREATE INDEX "autopay_authorizations_accountId" on "autopay_authorizations" ("accountId");
CREATE TABLE "autopay_runs" ("id" varchar(64) not null, "accountId" varchar(64) not null, "dueDate" varchar(10) not null, "amountCents" bigint not null, "statementIds" mediumtext not null, "runAt" bigint, constraint "autopay_runs_primary" primary key ("id"));
INSERT INTO "autopay_runs" VALUES
('01a2fab1-4433-74a1-9c0b-d56570d804de','01a2fab1-3d59-748e-9644-15a5411e51fd','2027-01-14',9500,'["01a2fab1-4432-74b7-a9c9-efe2d8092ced"]',1799946000000);
CREATE UNIQUE INDEX "autopay_runs_accountId_dueDate" on "autopay_runs" ("accountId", "dueDate");
CREATE INDEX "autopay_runs_runAt" on "autopay_runs" ("runAt");
CREATE INDEX "article_votes_accountId" on "article_votes" ("accountId");
