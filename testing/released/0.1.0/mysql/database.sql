CREATE TABLE `accounts` (
  `id` varchar(64) NOT NULL,
  `accountNumber` varchar(32) NOT NULL,
  `name` varchar(255) NOT NULL,
  `status` varchar(32) NOT NULL,
  `line1` varchar(255) NOT NULL,
  `city` varchar(255) NOT NULL,
  `state` varchar(32) NOT NULL,
  `zip` varchar(32) NOT NULL,
  `services` varchar(32) NOT NULL,
  `phoneLast4` varchar(32) NOT NULL,
  `timeZone` varchar(64) NOT NULL,
  `contactEmail` varchar(255) DEFAULT NULL,
  `balanceCents` bigint(20) NOT NULL,
  `dues` mediumtext NOT NULL,
  `recentTotals` mediumtext NOT NULL,
  `lockCount` bigint(20) NOT NULL,
  `textNumber` varchar(32) DEFAULT NULL,
  `openedOn` varchar(10) DEFAULT NULL,
  `autopayId` varchar(64) DEFAULT NULL,
  `autopayElsewhere` int(11) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `accounts_accountNumber` (`accountNumber`),
  KEY `accounts_autopayId` (`autopayId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `accounts` VALUES
('01a2fab1-8489-7255-aa7f-ef9800b97fab','849500000001','Corrected Bill','active','12 Alder St','Los Angeles','CA','90012','tv,internet,phone','0142','America/Los_Angeles',NULL,12000,'[{\"cents\":11500,\"dueDate\":\"2027-01-20\",\"statementId\":\"01a2fab1-8cdc-7657-bd59-5f782c96e88f\",\"periodStart\":\"2026-12-01\"},{\"cents\":500,\"dueDate\":\"2027-01-20\",\"statementId\":\"01a2fab1-8cdc-7657-bd59-5f782c96e88f\",\"periodStart\":\"2026-12-01\"}]','[{\"periodStart\":\"2026-12-01\",\"periodEnd\":\"2026-12-31\",\"totalCents\":12000},{\"periodStart\":\"2026-11-01\",\"periodEnd\":\"2026-11-30\",\"totalCents\":10800}]',35,'2135550142','2026-11-14',NULL,0),
('01a2fab1-848b-70bc-82c0-32424ae70120','849500000002','Opened Owing','active','12 Alder St','Los Angeles','CA','90012','tv,internet,phone','0142','America/Los_Angeles',NULL,26500,'[{\"cents\":3500,\"dueDate\":\"2026-11-20\",\"statementId\":\"01a2fab1-85ad-759a-815b-37311d41c014\",\"periodStart\":\"2026-09-01\"},{\"cents\":11000,\"dueDate\":\"2026-11-20\",\"statementId\":\"01a2fab1-85b3-777a-a402-0667f134718d\",\"periodStart\":\"2026-10-01\"},{\"cents\":12000,\"dueDate\":\"2026-12-20\",\"statementId\":\"01a2fab1-8949-70a6-bf99-4206fd391cc3\",\"periodStart\":\"2026-11-01\"}]','[{\"periodStart\":\"2026-11-01\",\"periodEnd\":\"2026-11-30\",\"totalCents\":12000},{\"periodStart\":\"2026-10-01\",\"periodEnd\":\"2026-10-31\",\"totalCents\":11000}]',31,NULL,'2026-11-14',NULL,0),
('01a2fab1-848e-742b-baa4-04029577bd70','849500000003','Adjustment Billed Again','active','12 Alder St','Los Angeles','CA','90012','tv,internet,phone','0142','America/Los_Angeles',NULL,23998,'[{\"cents\":5999,\"dueDate\":\"2026-12-20\",\"statementId\":null,\"periodStart\":null},{\"cents\":17999,\"dueDate\":\"2027-01-20\",\"statementId\":\"01a2fab1-8ce5-77f6-b832-8d51d97480f9\",\"periodStart\":\"2026-12-01\"}]','[{\"periodStart\":\"2026-12-01\",\"periodEnd\":\"2026-12-31\",\"totalCents\":17999}]',20,NULL,'2026-11-14',NULL,0),
('01a2fab1-8491-7171-b4b3-b885bf9d1857','849500000004','Overlapping Bills','active','12 Alder St','Los Angeles','CA','90012','tv,internet,phone','0142','America/Los_Angeles',NULL,22800,'[{\"cents\":12000,\"dueDate\":\"2026-12-20\",\"statementId\":\"01a2fab1-8956-73fa-814b-d8b1ed80afe0\",\"periodStart\":\"2026-11-01\"},{\"cents\":10800,\"dueDate\":\"2026-12-24\",\"statementId\":\"01a2fab1-8a17-711c-93c5-d283e7e470ff\",\"periodStart\":\"2026-11-03\"}]','[{\"periodStart\":\"2026-11-03\",\"periodEnd\":\"2026-11-30\",\"totalCents\":10800},{\"periodStart\":\"2026-11-01\",\"periodEnd\":\"2026-11-30\",\"totalCents\":12000}]',22,NULL,'2026-11-14',NULL,0),
('01a2fab1-8492-77a6-a9f3-d8b66250bc8d','849500000005','Payment Sent Back','active','12 Alder St','Los Angeles','CA','90012','tv,internet,phone','0142','America/Los_Angeles',NULL,3000,'[{\"cents\":3000,\"dueDate\":\"2027-01-20\",\"statementId\":\"01a2fab1-8cf1-73fb-a5aa-fd42cb8f9a04\",\"periodStart\":\"2026-12-01\"}]','[{\"periodStart\":\"2026-12-01\",\"periodEnd\":\"2026-12-31\",\"totalCents\":12000},{\"periodStart\":\"2026-11-01\",\"periodEnd\":\"2026-11-30\",\"totalCents\":12000}]',29,NULL,'2026-11-14',NULL,0),
('01a2fab1-8494-756c-8886-2ab7785f2e94','849500000006','Reversed Payments','active','12 Alder St','Los Angeles','CA','90012','tv,internet,phone','0142','America/Los_Angeles',NULL,7000,'[{\"cents\":7000,\"dueDate\":\"2026-12-20\",\"statementId\":\"01a2fab1-8968-769d-b44d-c133857f84d2\",\"periodStart\":\"2026-11-01\"}]','[{\"periodStart\":\"2026-11-01\",\"periodEnd\":\"2026-11-30\",\"totalCents\":12000}]',28,NULL,'2026-11-14',NULL,0),
('01a2fab1-8495-72bd-941d-20fdc67ddf67','849500000007','Pending Payment','active','12 Alder St','Los Angeles','CA','90012','tv,internet,phone','0142','America/Los_Angeles',NULL,10000,'[{\"cents\":10000,\"dueDate\":\"2027-01-20\",\"statementId\":\"01a2fab1-8cfb-74e4-9283-a7a7b8c4f68c\",\"periodStart\":\"2026-12-01\"}]','[{\"periodStart\":\"2026-12-01\",\"periodEnd\":\"2026-12-31\",\"totalCents\":12000}]',22,NULL,'2026-11-14',NULL,0),
('01a2fab1-8497-7589-9081-1c0eeaa20d0c','849500000008','Announced AutoPay','active','12 Alder St','Los Angeles','CA','90012','tv,internet,phone','0142','America/Los_Angeles',NULL,9500,'[{\"cents\":9500,\"dueDate\":\"2027-01-14\",\"statementId\":\"01a2fab1-8fc9-75ab-a81b-d9c3d7ed4391\",\"periodStart\":\"2026-12-01\"}]','[{\"periodStart\":\"2026-12-01\",\"periodEnd\":\"2026-12-31\",\"totalCents\":9500}]',17,NULL,'2026-11-14','01a2fab1-8d6b-70ca-8134-848be97f4c5e',0);
CREATE TABLE `add_on_orders` (
  `id` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `addOnId` varchar(64) NOT NULL,
  `heldAddOnId` varchar(64) DEFAULT NULL,
  `status` varchar(32) NOT NULL,
  `name` varchar(255) NOT NULL,
  `monthlyCents` bigint(20) NOT NULL,
  `terms` mediumtext NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `exportSequence` bigint(20) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `add_on_orders_accountId_heldAddOnId` (`accountId`,`heldAddOnId`),
  KEY `add_on_orders_exportSequence_id` (`exportSequence`,`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `add_on_orders` VALUES
('01a2fab1-911f-7777-ac85-3c04d1fd3a86','01a2fab1-8489-7255-aa7f-ef9800b97fab','wifi','wifi','requested','Managed Wi-Fi',1000,'Cancel at any time.',1799524800563,NULL);
CREATE TABLE `add_on_zips` (
  `zip` varchar(32) NOT NULL,
  `addOnId` varchar(64) NOT NULL,
  PRIMARY KEY (`zip`,`addOnId`),
  KEY `add_on_zips_addOnId` (`addOnId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `add_on_zips` VALUES
('90012','wifi');
CREATE TABLE `add_ons` (
  `id` varchar(64) NOT NULL,
  `name` varchar(255) NOT NULL,
  `monthlyCents` bigint(20) NOT NULL,
  `terms` mediumtext NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `add_ons` VALUES
('wifi','Managed Wi-Fi',1000,'Cancel at any time.');
CREATE TABLE `agent_presence` (
  `id` int(11) NOT NULL,
  `seenAt` bigint(20) NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `agent_presence` VALUES
(1,0);
CREATE TABLE `appointments` (
  `id` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `reference` varchar(64) NOT NULL,
  `windowStart` bigint(20) NOT NULL,
  `windowEnd` bigint(20) NOT NULL,
  `reason` varchar(255) NOT NULL,
  `status` varchar(32) NOT NULL,
  `shownUntil` bigint(20) DEFAULT NULL,
  `remindAt` bigint(20) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `appointments_accountId_reference` (`accountId`,`reference`),
  KEY `appointments_accountId_shownUntil` (`accountId`,`shownUntil`),
  KEY `appointments_remindAt` (`remindAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `appointments` VALUES
('01a2fab1-90fb-70c8-bd00-5a4aad4dc28a','01a2fab1-8489-7255-aa7f-ef9800b97fab','visit',1800892800000,1800900000000,'Check the outlet','scheduled',1800900000000,1800810000000);
CREATE TABLE `article_votes` (
  `articleId` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `helpful` int(11) NOT NULL,
  PRIMARY KEY (`articleId`,`accountId`),
  KEY `article_votes_accountId` (`accountId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `article_votes` VALUES
('no-internet','01a2fab1-8489-7255-aa7f-ef9800b97fab',1);
CREATE TABLE `articles` (
  `id` varchar(64) NOT NULL,
  `content` mediumtext DEFAULT NULL,
  `updatedAt` bigint(20) NOT NULL,
  `votes` int(11) DEFAULT NULL,
  `helpfulVotes` int(11) DEFAULT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `articles` VALUES
('audio-language',NULL,1799524800681,NULL,NULL),
('bill-went-up',NULL,1799524800686,NULL,NULL),
('black-or-frozen-picture',NULL,1799524800690,NULL,NULL),
('buffering-and-lag',NULL,1799524800694,NULL,NULL),
('call-quality',NULL,1799524800699,NULL,NULL),
('calling-features',NULL,1799524800709,NULL,NULL),
('cancel-service',NULL,1799524800720,NULL,NULL),
('cards-and-declines',NULL,1799524800726,NULL,NULL),
('change-plan',NULL,1799524800732,NULL,NULL),
('closed-captions',NULL,1799524800740,NULL,NULL),
('contact-support',NULL,1799524800750,NULL,NULL),
('data-allowance',NULL,1799524800758,NULL,NULL),
('device-wont-connect',NULL,1799524800765,NULL,NULL),
('emergency-calls',NULL,1799524800771,NULL,NULL),
('guide-and-on-demand',NULL,1799524800780,NULL,NULL),
('high-data-use',NULL,1799524800786,NULL,NULL),
('incoming-calls',NULL,1799524800792,NULL,NULL),
('internet-keeps-dropping',NULL,1799524800798,NULL,NULL),
('late-payment',NULL,1799524800804,NULL,NULL),
('missing-channels',NULL,1799524800811,NULL,NULL),
('modem-lights',NULL,1799524800817,NULL,NULL),
('moving',NULL,1799524800822,NULL,NULL),
('no-dial-tone',NULL,1799524800829,NULL,NULL),
('no-internet','{\"service\":\"internet\",\"alsoIn\":[],\"title\":\"No Internet connection\",\"keywords\":[\"internet is down\",\"internet is out\",\"internet not working\",\"wifi not working\",\"wifi is down\",\"no wifi\",\"can\'t get online\",\"can\'t connect\",\"offline\",\"connected without internet\",\"nothing loads\",\"websites won\'t load\",\"pages won\'t open\",\"lost connection\",\"no service\",\"dead\",\"stopped working\",\"DNS error\",\"web browser\",\"internet went out\",\"no connection\",\"all devices offline\",\"modem offline\",\"ethernet not working\",\"no internet access\",\"exclamation mark on wifi icon\"],\"bodyHtml\":\"<p>Follow these steps when none of your devices can get online. If only one is affected, see <a href=\\\"guide:device-wont-connect\\\">One device won\'t connect</a>.</p>\\n<h2>Step 1: Check for an outage</h2>\\n<p>Turn off Wi-Fi on your phone so that it uses mobile data, then open <a href=\\\"app:Outages\\\">Outages</a> in this app. If Internet is out in your area, nothing at home will fix it, and service returns by itself after the repair.</p>\\n<h2>Step 2: Check power and cables</h2>\\n<p>The modem\'s power light should be on. If it is dark, try another outlet, one that no wall switch controls. Tighten the round coaxial cable by hand at the modem and at the wall. If you have a separate router, push its Ethernet cable in at both ends until it clicks.</p>\\n<h2>Step 3: Restart the modem</h2>\\n<p><a href=\\\"app:Equipment\\\">Refresh the modem from this app</a>, or unplug it for 30 seconds and plug it back in. Allow about 5 minutes. Home phone service, including 911, is off meanwhile. Don\'t press the recessed Reset button, which erases your Wi-Fi settings.</p>\\n<h2>Step 4: Restart the router</h2>\\n<p>Skip this if the modem also provides your Wi-Fi. Otherwise, wait until the modem\'s Online light is steady, unplug the router for 30 seconds, and give it 2 minutes to start.</p>\\n<h2>Step 5: Test the connection</h2>\\n<p>Rejoin your Wi-Fi and open two different websites. If they fail, connect a computer to the router with an Ethernet cable. If the cable works, the fault is in <a href=\\\"guide:wifi-coverage\\\">the Wi-Fi</a> and the line is fine.</p>\\n<h2>Still offline?</h2>\\n<p>If the Online light is still off or blinking after 20 minutes, the signal probably isn\'t reaching the modem. <a href=\\\"app:Contact\\\">Contact us</a> and say <a href=\\\"guide:modem-lights\\\">which lights are on</a>. A technician may need to test the line.</p>\"}',1799502266208,1,1),
('outages',NULL,1799524800835,NULL,NULL),
('own-modem',NULL,1799524800841,NULL,NULL),
('parental-controls',NULL,1799524800847,NULL,NULL),
('paying-your-bill',NULL,1799524800852,NULL,NULL),
('picture-size',NULL,1799524800856,NULL,NULL),
('pixelated-picture',NULL,1799524800868,NULL,NULL),
('program-remote',NULL,1799524800872,NULL,NULL),
('reading-your-bill',NULL,1799524800885,NULL,NULL),
('recordings',NULL,1799524800890,NULL,NULL),
('remote-not-working',NULL,1799524800895,NULL,NULL),
('restart-or-reset',NULL,1799524800898,NULL,NULL),
('return-equipment',NULL,1799524800904,NULL,NULL),
('set-up-equipment',NULL,1799524800910,NULL,NULL),
('signing-in',NULL,1799524800917,NULL,NULL),
('slow-internet',NULL,1799524800923,NULL,NULL),
('sound-problems',NULL,1799524800927,NULL,NULL),
('technician-visits',NULL,1799524800931,NULL,NULL),
('tv-no-signal',NULL,1799524800934,NULL,NULL),
('unwanted-calls',NULL,1799524800937,NULL,NULL),
('voicemail',NULL,1799524800940,NULL,NULL),
('wifi-coverage',NULL,1799524800943,NULL,NULL),
('wifi-password',NULL,1799524800946,NULL,NULL),
('wifi-security',NULL,1799524800948,NULL,NULL),
('wrong-charge',NULL,1799524800951,NULL,NULL);
CREATE TABLE `autopay_authorizations` (
  `id` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `methodId` varchar(64) NOT NULL,
  `maxCents` bigint(20) DEFAULT NULL,
  `wording` mediumtext NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `endedAt` bigint(20) DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `autopay_authorizations_accountId` (`accountId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `autopay_authorizations` VALUES
('01a2fab1-8d6b-70ca-8134-848be97f4c5e','01a2fab1-8497-7589-9081-1c0eeaa20d0c','01a2fab1-886b-72cc-b969-53959d023a4d',NULL,'I authorize Cable Account to charge Visa •••• 4242 on each due date after today, for what is still owed on my statements that are due, including any that are past due. I will be told the amount and date first, and never charged more than that. I can turn AutoPay off in the app at any time before a charge.',1798833600284,NULL);
CREATE TABLE `autopay_runs` (
  `id` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `dueDate` varchar(10) NOT NULL,
  `amountCents` bigint(20) NOT NULL,
  `statementIds` mediumtext NOT NULL,
  `runAt` bigint(20) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `autopay_runs_accountId_dueDate` (`accountId`,`dueDate`),
  KEY `autopay_runs_runAt` (`runAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `autopay_runs` VALUES
('01a2fab1-8fd6-7265-a270-fca78a4f41c0','01a2fab1-8497-7589-9081-1c0eeaa20d0c','2027-01-14',9500,'[\"01a2fab1-8fc9-75ab-a81b-d9c3d7ed4391\"]',1799946000000);
CREATE TABLE `card_forms` (
  `id` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `customerId` varchar(64) NOT NULL,
  `save` int(11) NOT NULL,
  `link` mediumtext NOT NULL,
  `status` varchar(32) NOT NULL,
  `methodId` varchar(64) DEFAULT NULL,
  `failureReason` mediumtext DEFAULT NULL,
  `createdAt` bigint(20) NOT NULL,
  `checkAt` bigint(20) DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `card_forms_accountId_status` (`accountId`,`status`),
  KEY `card_forms_checkAt` (`checkAt`),
  KEY `card_forms_createdAt` (`createdAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `card_forms` VALUES
('pay_FRVSYH3M7K4SY66P6Y97ZEZN89','01a2fab1-848e-742b-baa4-04029577bd70','account_01a2fab1-848e-742b-baa4-04029577bd70',1,'http://127.0.0.1:46079/payment_link/s/pay_FRVSYH3M7K4SY66P6Y97ZEZN89','completed','01a2fab1-9087-77bf-aa1f-1948c3655aa6',NULL,1799524800398,NULL);
CREATE TABLE `chat_messages` (
  `chatId` varchar(64) NOT NULL,
  `sequence` int(11) NOT NULL,
  `id` varchar(64) NOT NULL,
  `sender` varchar(32) NOT NULL,
  `text` mediumtext NOT NULL,
  PRIMARY KEY (`chatId`,`sequence`),
  UNIQUE KEY `chat_messages_chatId_sender_id` (`chatId`,`sender`,`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `chat_messages` VALUES
('01a2fab1-916e-72e5-9e8f-f00805d1b3d5',1,'m1','agent','How can I help?');
CREATE TABLE `chats` (
  `id` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `openAccountId` varchar(64) DEFAULT NULL,
  `status` varchar(32) NOT NULL,
  `agentName` varchar(255) DEFAULT NULL,
  `lastSequence` int(11) NOT NULL,
  `idleAt` bigint(20) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `chats_openAccountId` (`openAccountId`),
  KEY `chats_accountId` (`accountId`),
  KEY `chats_status_id` (`status`,`id`),
  KEY `chats_idleAt` (`idleAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `chats` VALUES
('01a2fab1-916e-72e5-9e8f-f00805d1b3d5','01a2fab1-8489-7255-aa7f-ef9800b97fab','01a2fab1-8489-7255-aa7f-ef9800b97fab','active','Support',1,1799611200662);
CREATE TABLE `codes` (
  `id` varchar(64) NOT NULL,
  `subject` varchar(255) NOT NULL,
  `codeHash` varchar(64) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `expiresAt` bigint(20) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `codes_subject` (`subject`),
  KEY `codes_expiresAt` (`expiresAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `codes` VALUES
('01a2fab1-932f-766a-89ce-f7890536b01d','reset:01a2fab1-8648-70b2-a25a-255064e9e1f7','N5PzXuDDtDJ-SnBBtEAbBUidepVDorxWDUd2nvC8g1M',1799524801091,1799525401091);
CREATE TABLE `cycles` (
  `accountId` varchar(64) NOT NULL,
  `cycleStart` varchar(10) NOT NULL,
  `cycleEnd` varchar(10) NOT NULL,
  `startsAt` bigint(20) NOT NULL,
  `name` varchar(255) NOT NULL,
  `downMbps` int(11) NOT NULL,
  `upMbps` int(11) NOT NULL,
  `allowanceGb` int(11) NOT NULL,
  `overage` varchar(255) DEFAULT NULL,
  `usedHundredths` bigint(20) NOT NULL,
  `reportedDays` int(11) NOT NULL,
  `sumOfSquares` bigint(20) NOT NULL,
  `alertedPercent` int(11) NOT NULL,
  PRIMARY KEY (`accountId`,`cycleStart`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `cycles` VALUES
('01a2fab1-8489-7255-aa7f-ef9800b97fab','2027-01-01','2027-01-31',1798790400000,'Internet 500',500,20,1024,NULL,7565,2,29440225,0);
CREATE TABLE `deletion_requests` (
  `id` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `openAccountId` varchar(64) DEFAULT NULL,
  `status` varchar(32) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `exportSequence` bigint(20) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `deletion_requests_openAccountId` (`openAccountId`),
  KEY `deletion_requests_exportSequence_id` (`exportSequence`,`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `deletion_requests` VALUES
('01a2fab1-9165-710e-897e-70fa4be1d660','01a2fab1-8491-7171-b4b3-b885bf9d1857','01a2fab1-8491-7171-b4b3-b885bf9d1857','requested',1799524800633,NULL);
CREATE TABLE `devices` (
  `id` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `mac` varchar(32) NOT NULL,
  `type` varchar(32) NOT NULL,
  `model` varchar(255) NOT NULL,
  `label` varchar(255) DEFAULT NULL,
  `online` int(11) NOT NULL,
  `managementAddress` varchar(64) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `devices_accountId_mac` (`accountId`,`mac`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `devices` VALUES
('01a2fab1-90af-77d8-8122-86972baf869d','01a2fab1-8489-7255-aa7f-ef9800b97fab','00:00:5E:00:53:01','modem','CM8200',NULL,1,NULL);
CREATE TABLE `emails` (
  `id` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `recipient` varchar(255) NOT NULL,
  `subject` mediumtext NOT NULL,
  `body` mediumtext NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `sendAt` bigint(20) NOT NULL,
  `expiresAt` bigint(20) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `emails_sendAt` (`sendAt`),
  KEY `emails_accountId` (`accountId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `emails` VALUES
('01a2fab1-8fb8-75ba-8632-cc64647e056e','01a2fab1-8489-7255-aa7f-ef9800b97fab','pat1@example.com','Your December statement was corrected','The total went from $115.00 to $120.00. Your balance is $120.00.',1799524800193,1799524800193,1799784000193),
('01a2fab1-8fdc-7262-9781-b7e606eaaf67','01a2fab1-8497-7589-9081-1c0eeaa20d0c','pat8@example.com','Your next AutoPay charge','AutoPay will charge $95.00 to Visa •••• 4242 on Jan 14.',1799524800193,1799524800193,1799784000193),
('01a2fab1-8fde-75a2-a200-93053629e7bf','01a2fab1-8497-7589-9081-1c0eeaa20d0c','pat8@example.com','Your December statement is ready','The total is $95.00, due Jan 14, 2027. Your balance is $95.00.',1799524800193,1799524800193,1799784000193),
('01a2fab1-9330-70f3-a122-65f5859037a1','01a2fab1-848b-70bc-82c0-32424ae70120','pat2@example.com','Your Cable Account code','Your code is 2FPB84GW\n\nEnter it in the app to choose a new password. It works once, for 10 minutes. If you did not ask for it, ignore this email and share the code with no one.',1799524801091,1799524801091,1799525401091);
CREATE TABLE `export_counter` (
  `id` int(11) NOT NULL,
  `sequence` bigint(20) NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `export_counter` VALUES
(1,1796500800367);
CREATE TABLE `feedback` (
  `id` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `rating` int(11) NOT NULL,
  `category` varchar(32) NOT NULL,
  `comment` mediumtext NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `exportSequence` bigint(20) DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `feedback_exportSequence_id` (`exportSequence`,`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `feedback` VALUES
('01a2fab1-913b-7394-8cdd-684647a6c660','01a2fab1-8489-7255-aa7f-ef9800b97fab',4,'app','Très bien 👍',1799524800590,NULL);
CREATE TABLE `help_library` (
  `id` int(11) NOT NULL,
  `version` varchar(64) NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `help_library` VALUES
(1,'01a2fab1-92a1-7402-81cc-78750b8c603d');
CREATE TABLE `ledger` (
  `accountId` varchar(64) NOT NULL,
  `position` int(11) NOT NULL,
  `reference` varchar(255) NOT NULL,
  `kind` varchar(32) NOT NULL,
  `description` mediumtext NOT NULL,
  `amountCents` bigint(20) NOT NULL,
  `balanceCents` bigint(20) NOT NULL,
  `date` varchar(10) NOT NULL,
  `postedAt` bigint(20) NOT NULL,
  `dueDate` varchar(10) DEFAULT NULL,
  `statementId` varchar(64) DEFAULT NULL,
  `paymentId` varchar(64) DEFAULT NULL,
  `reverses` varchar(255) DEFAULT NULL,
  PRIMARY KEY (`accountId`,`position`),
  UNIQUE KEY `ledger_accountId_reference` (`accountId`,`reference`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `ledger` VALUES
('01a2fab1-8489-7255-aa7f-ef9800b97fab',1,'opening','opening','Opening balance',0,0,'2026-11-14',1794772800399,NULL,NULL,NULL,NULL),
('01a2fab1-8489-7255-aa7f-ef9800b97fab',2,'statement:2026-11-01','statement','November 2026 statement',12000,12000,'2026-12-01',1796155200202,NULL,'01a2fab1-893e-7792-b9ae-3affe50d6cfa',NULL,NULL),
('01a2fab1-8489-7255-aa7f-ef9800b97fab',3,'statement:2026-11-01:1','correction','Correction to the November 2026 statement',-1200,10800,'2026-12-05',1796500800137,NULL,'01a2fab1-893e-7792-b9ae-3affe50d6cfa',NULL,NULL),
('01a2fab1-8489-7255-aa7f-ef9800b97fab',4,'outside:LBX-2','outside_payment','Payment by mail',-10800,0,'2026-12-09',1796932800198,NULL,NULL,NULL,NULL),
('01a2fab1-8489-7255-aa7f-ef9800b97fab',5,'statement:2026-12-01','statement','December 2026 statement',11500,11500,'2027-01-01',1798833600147,NULL,'01a2fab1-8cdc-7657-bd59-5f782c96e88f',NULL,NULL),
('01a2fab1-8489-7255-aa7f-ef9800b97fab',6,'statement:2026-12-01:1','correction','Correction to the December 2026 statement',500,12000,'2027-01-09',1799524800193,'2027-01-19','01a2fab1-8cdc-7657-bd59-5f782c96e88f',NULL,NULL),
('01a2fab1-848b-70bc-82c0-32424ae70120',1,'opening','opening','Opening balance',15000,15000,'2026-11-14',1794772800399,'2026-11-20',NULL,NULL,NULL),
('01a2fab1-848b-70bc-82c0-32424ae70120',2,'statement:2026-11-01','statement','November 2026 statement',12000,27000,'2026-12-01',1796155200202,NULL,'01a2fab1-8949-70a6-bf99-4206fd391cc3',NULL,NULL),
('01a2fab1-848b-70bc-82c0-32424ae70120',3,'adjustment:ADJ-2','adjustment','Outage credit',-500,26500,'2026-12-10',1796932800273,NULL,NULL,NULL,NULL),
('01a2fab1-848e-742b-baa4-04029577bd70',1,'opening','opening','Opening balance',0,0,'2026-11-14',1794772800399,NULL,NULL,NULL,NULL),
('01a2fab1-848e-742b-baa4-04029577bd70',2,'adjustment:ADJ-1','adjustment','Technician visit',5999,5999,'2026-12-10',1796932800273,'2026-12-20',NULL,NULL,NULL),
('01a2fab1-848e-742b-baa4-04029577bd70',3,'statement:2026-12-01','statement','December 2026 statement',17999,23998,'2027-01-01',1798833600147,NULL,'01a2fab1-8ce5-77f6-b832-8d51d97480f9',NULL,NULL),
('01a2fab1-8491-7171-b4b3-b885bf9d1857',1,'opening','opening','Opening balance',0,0,'2026-11-14',1794772800399,NULL,NULL,NULL,NULL),
('01a2fab1-8491-7171-b4b3-b885bf9d1857',2,'statement:2026-11-01','statement','November 2026 statement',12000,12000,'2026-12-01',1796155200202,NULL,'01a2fab1-8956-73fa-814b-d8b1ed80afe0',NULL,NULL),
('01a2fab1-8491-7171-b4b3-b885bf9d1857',3,'statement:2026-11-03','statement','November 2026 statement',10800,22800,'2026-12-05',1796500800137,NULL,'01a2fab1-8a17-711c-93c5-d283e7e470ff',NULL,NULL),
('01a2fab1-8492-77a6-a9f3-d8b66250bc8d',1,'opening','opening','Opening balance',0,0,'2026-11-14',1794772800399,NULL,NULL,NULL,NULL),
('01a2fab1-8492-77a6-a9f3-d8b66250bc8d',2,'statement:2026-11-01','statement','November 2026 statement',12000,12000,'2026-12-01',1796155200202,NULL,'01a2fab1-895e-777c-9878-430b8ee7233c',NULL,NULL),
('01a2fab1-8492-77a6-a9f3-d8b66250bc8d',3,'payment:A3FA-ETPV-3D','payment','Payment with Visa •••• 4242',-7000,5000,'2026-12-05',1796500800228,NULL,NULL,'01a2fab1-8a5f-774e-a37f-fd28e380173a',NULL),
('01a2fab1-8492-77a6-a9f3-d8b66250bc8d',4,'payment:CRT8-8VWK-SM','payment','Payment with Visa •••• 4242',-3000,2000,'2026-12-05',1796500800265,NULL,NULL,'01a2fab1-8a84-777c-a1b4-eaf78e480476',NULL),
('01a2fab1-8492-77a6-a9f3-d8b66250bc8d',5,'payment:8D6Y-XBEX-Z8','payment','Payment with Visa •••• 4242',-2000,0,'2026-12-05',1796500800295,NULL,NULL,'01a2fab1-8aa2-723c-a3d0-80e2046ad857',NULL),
('01a2fab1-8492-77a6-a9f3-d8b66250bc8d',6,'outside:01a2fab1-8a5f-774e-a37f-fd28e380173a','outside_payment','Payment',-7000,-7000,'2026-12-05',1796932800198,NULL,NULL,NULL,NULL),
('01a2fab1-8492-77a6-a9f3-d8b66250bc8d',7,'outside:WEB-2','outside_payment','Payment',-2000,-9000,'2026-12-06',1796932800198,NULL,NULL,NULL,NULL),
('01a2fab1-8492-77a6-a9f3-d8b66250bc8d',8,'statement:2026-12-01','statement','December 2026 statement',12000,3000,'2027-01-01',1798833600147,NULL,'01a2fab1-8cf1-73fb-a5aa-fd42cb8f9a04',NULL,NULL),
('01a2fab1-8494-756c-8886-2ab7785f2e94',1,'opening','opening','Opening balance',0,0,'2026-11-14',1794772800399,NULL,NULL,NULL,NULL),
('01a2fab1-8494-756c-8886-2ab7785f2e94',2,'statement:2026-11-01','statement','November 2026 statement',12000,12000,'2026-12-01',1796155200202,NULL,'01a2fab1-8968-769d-b44d-c133857f84d2',NULL,NULL),
('01a2fab1-8494-756c-8886-2ab7785f2e94',3,'payment:KYNW-X8A6-4Y','payment','Payment with Visa •••• 4242',-8000,4000,'2026-12-05',1796500800347,NULL,NULL,'01a2fab1-8ad7-7726-835c-65e50d2ec7b4',NULL),
('01a2fab1-8494-756c-8886-2ab7785f2e94',4,'outside:LBX-3','outside_payment','Payment by mail',-4000,0,'2026-12-09',1796932800198,NULL,NULL,NULL,NULL),
('01a2fab1-8494-756c-8886-2ab7785f2e94',5,'reversal:RV-1','reversal','Refund (paid Dec 5, 2026)',3000,3000,'2026-12-15',1797364800007,NULL,NULL,'01a2fab1-8ad7-7726-835c-65e50d2ec7b4','payment:KYNW-X8A6-4Y'),
('01a2fab1-8494-756c-8886-2ab7785f2e94',6,'reversal:RV-2','reversal','Returned payment (paid Dec 9, 2026)',4000,7000,'2026-12-15',1797364800030,NULL,NULL,NULL,'outside:LBX-3'),
('01a2fab1-8495-72bd-941d-20fdc67ddf67',1,'opening','opening','Opening balance',0,0,'2026-11-14',1794772800399,NULL,NULL,NULL,NULL),
('01a2fab1-8495-72bd-941d-20fdc67ddf67',2,'statement:2026-12-01','statement','December 2026 statement',12000,12000,'2027-01-01',1798833600147,NULL,'01a2fab1-8cfb-74e4-9283-a7a7b8c4f68c',NULL,NULL),
('01a2fab1-8495-72bd-941d-20fdc67ddf67',3,'payment:KMY3-MZ64-9A','payment','Payment with Visa •••• 4242',-2000,10000,'2027-01-08',1799445900154,NULL,NULL,'01a2fab1-8deb-776f-b73c-c18ab592ace6',NULL),
('01a2fab1-8497-7589-9081-1c0eeaa20d0c',1,'opening','opening','Opening balance',0,0,'2026-11-14',1794772800399,NULL,NULL,NULL,NULL),
('01a2fab1-8497-7589-9081-1c0eeaa20d0c',2,'statement:2026-12-01','statement','December 2026 statement',9500,9500,'2027-01-01',1799524800193,NULL,'01a2fab1-8fc9-75ab-a81b-d9c3d7ed4391',NULL,NULL);
CREATE TABLE `meters` (
  `accountId` varchar(64) NOT NULL,
  `measuredThrough` bigint(20) NOT NULL,
  PRIMARY KEY (`accountId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `meters` VALUES
('01a2fab1-8489-7255-aa7f-ef9800b97fab',1798963200000);
CREATE TABLE `migrations` (
  `name` varchar(64) NOT NULL,
  PRIMARY KEY (`name`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `migrations` VALUES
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
CREATE TABLE `notifications` (
  `id` varchar(64) NOT NULL,
  `userId` varchar(64) NOT NULL,
  `noticeKey` varchar(255) NOT NULL,
  `type` varchar(32) NOT NULL,
  `title` mediumtext NOT NULL,
  `body` mediumtext NOT NULL,
  `link` mediumtext DEFAULT NULL,
  `isRead` int(11) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `notifications_userId_noticeKey` (`userId`,`noticeKey`),
  KEY `notifications_userId_id` (`userId`,`id`),
  KEY `notifications_userId_isRead` (`userId`,`isRead`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `notifications` VALUES
('01a2fab1-8944-77b5-aa96-51fcaaf4f8a6','01a2fab1-8619-73fd-b0b5-71963367ccb6','statement:01a2fab1-893e-7792-b9ae-3affe50d6cfa','billing','Your November statement is ready','The total is $120.00, due Dec 20, 2026. Your balance is $120.00.','{\"screen\":\"Statement\",\"params\":{\"statementId\":\"01a2fab1-893e-7792-b9ae-3affe50d6cfa\"}}',0,1796155200202),
('01a2fab1-8951-75e2-b2fa-1b2a72c42221','01a2fab1-8648-70b2-a25a-255064e9e1f7','statement:01a2fab1-8949-70a6-bf99-4206fd391cc3','billing','Your November statement is ready','The total is $120.00, due Dec 20, 2026. Your balance is $270.00.','{\"screen\":\"Statement\",\"params\":{\"statementId\":\"01a2fab1-8949-70a6-bf99-4206fd391cc3\"}}',0,1796155200202),
('01a2fab1-895b-7495-861e-ea0f87a1aa67','01a2fab1-869b-710f-9777-52dc97a5d8b5','statement:01a2fab1-8956-73fa-814b-d8b1ed80afe0','billing','Your November statement is ready','The total is $120.00, due Dec 20, 2026. Your balance is $120.00.','{\"screen\":\"Statement\",\"params\":{\"statementId\":\"01a2fab1-8956-73fa-814b-d8b1ed80afe0\"}}',0,1796155200202),
('01a2fab1-8964-766d-a3bb-c15897a1cb8e','01a2fab1-86c1-75b6-92d8-9051ed130c2e','statement:01a2fab1-895e-777c-9878-430b8ee7233c','billing','Your November statement is ready','The total is $120.00, due Dec 20, 2026. Your balance is $120.00.','{\"screen\":\"Statement\",\"params\":{\"statementId\":\"01a2fab1-895e-777c-9878-430b8ee7233c\"}}',0,1796155200202),
('01a2fab1-896b-7510-8142-9a2858c7ab9e','01a2fab1-86e8-7419-b4c1-7c01ead937d0','statement:01a2fab1-8968-769d-b44d-c133857f84d2','billing','Your November statement is ready','The total is $120.00, due Dec 20, 2026. Your balance is $120.00.','{\"screen\":\"Statement\",\"params\":{\"statementId\":\"01a2fab1-8968-769d-b44d-c133857f84d2\"}}',0,1796155200202),
('01a2fab1-8a11-7446-b302-d9b2e867a867','01a2fab1-8619-73fd-b0b5-71963367ccb6','statement:2026-11-01:1','billing','Your November statement was corrected','The total went from $120.00 to $108.00. Your balance is $108.00.','{\"screen\":\"Statement\",\"params\":{\"statementId\":\"01a2fab1-893e-7792-b9ae-3affe50d6cfa\"}}',0,1796500800137),
('01a2fab1-8a1b-7413-a756-635e4dbeba77','01a2fab1-869b-710f-9777-52dc97a5d8b5','statement:01a2fab1-8a17-711c-93c5-d283e7e470ff','billing','Your November statement is ready','The total is $108.00, due Dec 24, 2026. Your balance is $228.00.','{\"screen\":\"Statement\",\"params\":{\"statementId\":\"01a2fab1-8a17-711c-93c5-d283e7e470ff\"}}',0,1796500800137),
('01a2fab1-8a74-704e-bae9-713e484032ff','01a2fab1-86c1-75b6-92d8-9051ed130c2e','payment:01a2fab1-8a5f-774e-a37f-fd28e380173a:completed','billing','Payment received','Your $70.00 payment with Visa •••• 4242 went through. Confirmation ID A3FA-ETPV-3D. Your balance is $50.00.','{\"screen\":\"Receipt\",\"params\":{\"paymentId\":\"01a2fab1-8a5f-774e-a37f-fd28e380173a\"}}',0,1796500800228),
('01a2fab1-8a93-75ca-9ece-f34914c6ec6a','01a2fab1-86c1-75b6-92d8-9051ed130c2e','payment:01a2fab1-8a84-777c-a1b4-eaf78e480476:completed','billing','Payment received','Your $30.00 payment with Visa •••• 4242 went through. Confirmation ID CRT8-8VWK-SM. Your balance is $20.00.','{\"screen\":\"Receipt\",\"params\":{\"paymentId\":\"01a2fab1-8a84-777c-a1b4-eaf78e480476\"}}',0,1796500800265),
('01a2fab1-8ab1-75f3-9562-7ade281aa39d','01a2fab1-86c1-75b6-92d8-9051ed130c2e','payment:01a2fab1-8aa2-723c-a3d0-80e2046ad857:completed','billing','Payment received','Your $20.00 payment with Visa •••• 4242 went through. Confirmation ID 8D6Y-XBEX-Z8. Your balance is $0.00.','{\"screen\":\"Receipt\",\"params\":{\"paymentId\":\"01a2fab1-8aa2-723c-a3d0-80e2046ad857\"}}',0,1796500800295),
('01a2fab1-8ae5-76b2-b398-4dcc7be34b6e','01a2fab1-86e8-7419-b4c1-7c01ead937d0','payment:01a2fab1-8ad7-7726-835c-65e50d2ec7b4:completed','billing','Payment received','Your $80.00 payment with Visa •••• 4242 went through. Confirmation ID KYNW-X8A6-4Y. Your balance is $40.00.','{\"screen\":\"Receipt\",\"params\":{\"paymentId\":\"01a2fab1-8ad7-7726-835c-65e50d2ec7b4\"}}',0,1796500800347),
('01a2fab1-8bc1-75c7-b73c-8553cc82af48','01a2fab1-8619-73fd-b0b5-71963367ccb6','outside:LBX-2','billing','Payment received','Payment by mail: $108.00. Your balance is $0.00.','{\"screen\":\"Activity\"}',0,1796932800198),
('01a2fab1-8bca-74e1-a458-9aaf1b75a8df','01a2fab1-86c1-75b6-92d8-9051ed130c2e','outside:01a2fab1-8a5f-774e-a37f-fd28e380173a','billing','Payment received','Payment: $70.00. Your balance is $70.00 credit.','{\"screen\":\"Activity\"}',0,1796932800198),
('01a2fab1-8bd5-7706-8961-6b343e6f9509','01a2fab1-86c1-75b6-92d8-9051ed130c2e','outside:WEB-2','billing','Payment received','Payment: $20.00. Your balance is $90.00 credit.','{\"screen\":\"Activity\"}',0,1796932800198),
('01a2fab1-8bdf-71f4-bb2b-967a3819cb82','01a2fab1-86e8-7419-b4c1-7c01ead937d0','outside:LBX-3','billing','Payment received','Payment by mail: $40.00. Your balance is $0.00.','{\"screen\":\"Activity\"}',0,1796932800198),
('01a2fab1-8c0e-7662-8a87-84a5ea8c8f9d','01a2fab1-8648-70b2-a25a-255064e9e1f7','adjustment:ADJ-2','billing','You received a credit','Outage credit: $5.00. Your balance is $265.00.','{\"screen\":\"Activity\"}',0,1796932800273),
('01a2fab1-8c15-7254-9335-25580c8890e1','01a2fab1-8673-74bd-9eae-047780e36814','adjustment:ADJ-1','billing','A charge was added to your account','Technician visit: $59.99, due Dec 20, 2026. Your balance is $59.99.','{\"screen\":\"Activity\"}',0,1796932800273),
('01a2fab1-8c2e-76bc-96fb-4037ca6e5ddf','01a2fab1-86e8-7419-b4c1-7c01ead937d0','reversal:RV-1','billing','A payment was reversed','Refund (paid Dec 5, 2026): $30.00. Your balance is $30.00.','{\"screen\":\"Activity\"}',0,1797364800007),
('01a2fab1-8c43-74b0-92dc-afdd82ab6528','01a2fab1-86e8-7419-b4c1-7c01ead937d0','reversal:RV-2','billing','A payment was reversed','Returned payment (paid Dec 9, 2026): $40.00. Your balance is $70.00.','{\"screen\":\"Activity\"}',0,1797364800030),
('01a2fab1-8ce0-7369-9932-26203b602894','01a2fab1-8619-73fd-b0b5-71963367ccb6','statement:01a2fab1-8cdc-7657-bd59-5f782c96e88f','billing','Your December statement is ready','The total is $115.00, due Jan 20, 2027. Your balance is $115.00.','{\"screen\":\"Statement\",\"params\":{\"statementId\":\"01a2fab1-8cdc-7657-bd59-5f782c96e88f\"}}',0,1798833600147),
('01a2fab1-8ce9-70a6-a7a9-9cc850509211','01a2fab1-8673-74bd-9eae-047780e36814','statement:01a2fab1-8ce5-77f6-b832-8d51d97480f9','billing','Your December statement is ready','The total is $179.99, due Jan 20, 2027. Your balance is $239.98.','{\"screen\":\"Statement\",\"params\":{\"statementId\":\"01a2fab1-8ce5-77f6-b832-8d51d97480f9\"}}',0,1798833600147),
('01a2fab1-8cf6-7548-8a63-49eb36d760e2','01a2fab1-86c1-75b6-92d8-9051ed130c2e','statement:01a2fab1-8cf1-73fb-a5aa-fd42cb8f9a04','billing','Your December statement is ready','The total is $120.00, due Jan 20, 2027. Your balance is $30.00.','{\"screen\":\"Statement\",\"params\":{\"statementId\":\"01a2fab1-8cf1-73fb-a5aa-fd42cb8f9a04\"}}',0,1798833600147),
('01a2fab1-8cff-7722-9dac-338f47dbf454','01a2fab1-870e-716a-b080-b961669856c4','statement:01a2fab1-8cfb-74e4-9283-a7a7b8c4f68c','billing','Your December statement is ready','The total is $120.00, due Jan 20, 2027. Your balance is $120.00.','{\"screen\":\"Statement\",\"params\":{\"statementId\":\"01a2fab1-8cfb-74e4-9283-a7a7b8c4f68c\"}}',0,1798833600147),
('01a2fab1-8d82-7612-a377-cc5f7290ae85','01a2fab1-873d-7588-aa30-a5f4ea230f2d','autopay-on:01a2fab1-8d6b-70ca-8134-848be97f4c5e','billing','AutoPay is on','AutoPay will pay your next bill with Visa •••• 4242. We will tell you the amount first. On Jan 1, 2027, 12:00 PM you agreed: \"I authorize Cable Account to charge Visa •••• 4242 on each due date after today, for what is still owed on my statements that are due, including any that are past due. I will be told the amount and date first, and never charged more than that. I can turn AutoPay off in the app at any time before a charge.\"','{\"screen\":\"Autopay\"}',0,1798833600284),
('01a2fab1-8e0e-70cb-ad46-8f074c8cdfc6','01a2fab1-870e-716a-b080-b961669856c4','payment:01a2fab1-8deb-776f-b73c-c18ab592ace6:failed','billing','Payment failed','Your $20.00 payment with Visa •••• 4242 did not go through: We could not confirm this payment. Your balance is $120.00.','{\"screen\":\"Receipt\",\"params\":{\"paymentId\":\"01a2fab1-8deb-776f-b73c-c18ab592ace6\"}}',0,1799438700133),
('01a2fab1-8e26-72b9-96d0-57b2cdd49a78','01a2fab1-870e-716a-b080-b961669856c4','payment:01a2fab1-8deb-776f-b73c-c18ab592ace6:completed:overruled','billing','Payment received','Your $20.00 payment with Visa •••• 4242 went through after all. Confirmation ID KMY3-MZ64-9A. Your balance is $100.00.','{\"screen\":\"Receipt\",\"params\":{\"paymentId\":\"01a2fab1-8deb-776f-b73c-c18ab592ace6\"}}',0,1799445900154),
('01a2fab1-8fb8-75ba-8632-cbea239a0fd0','01a2fab1-8619-73fd-b0b5-71963367ccb6','statement:2026-12-01:1','billing','Your December statement was corrected','The total went from $115.00 to $120.00. Your balance is $120.00.','{\"screen\":\"Statement\",\"params\":{\"statementId\":\"01a2fab1-8cdc-7657-bd59-5f782c96e88f\"}}',0,1799524800193),
('01a2fab1-8fdb-71cd-a1fe-4985df42c657','01a2fab1-873d-7588-aa30-a5f4ea230f2d','autopay:01a2fab1-8fd6-7265-a270-fca78a4f41c0:01a2fab1-8fc9-75ab-a81b-d9c3d7ed4391','billing','Your next AutoPay charge','AutoPay will charge $95.00 to Visa •••• 4242 on Jan 14.','{\"screen\":\"Autopay\"}',0,1799524800193),
('01a2fab1-8fdd-739a-8218-bff2eda3c5fa','01a2fab1-873d-7588-aa30-a5f4ea230f2d','statement:01a2fab1-8fc9-75ab-a81b-d9c3d7ed4391','billing','Your December statement is ready','The total is $95.00, due Jan 14, 2027. Your balance is $95.00.','{\"screen\":\"Statement\",\"params\":{\"statementId\":\"01a2fab1-8fc9-75ab-a81b-d9c3d7ed4391\"}}',0,1799524800193),
('01a2fab1-9120-76c6-b7a1-c6eb26b3c3cd','01a2fab1-8619-73fd-b0b5-71963367ccb6','add-on:01a2fab1-911f-7777-ac85-3c04d1fd3a86:requested','account','Managed Wi-Fi is ordered','It costs $10.00 a month. We will tell you when it is active.','{\"screen\":\"AddOns\"}',0,1799524800563),
('01a2fab1-9166-739f-a34e-04c45f9776a9','01a2fab1-869b-710f-9777-52dc97a5d8b5','deletion:01a2fab1-9165-710e-897e-70fa4be1d660','account','We have your deletion request','Your login will stop working once it is carried out.',NULL,0,1799524800633);
CREATE TABLE `operator_alerts` (
  `id` varchar(64) NOT NULL,
  `paymentId` varchar(64) NOT NULL,
  `message` mediumtext NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `operator_alerts` VALUES
('01a2fab1-8e27-71ad-b16c-39c7cec980d1','01a2fab1-8deb-776f-b73c-c18ab592ace6','This payment was marked failed, but the processor reports it completed. The ledger now follows the processor.',1799445900154);
CREATE TABLE `outage_watches` (
  `id` varchar(64) NOT NULL,
  `outageId` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `notifyAt` bigint(20) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `outage_watches_outageId_accountId` (`outageId`,`accountId`),
  KEY `outage_watches_accountId` (`accountId`),
  KEY `outage_watches_notifyAt` (`notifyAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `outage_watches` VALUES
('01a2fab1-90eb-737a-a123-16d180c2b41d','cut','01a2fab1-8489-7255-aa7f-ef9800b97fab',NULL);
CREATE TABLE `outages` (
  `id` varchar(64) NOT NULL,
  `zip` varchar(32) NOT NULL,
  `service` varchar(32) NOT NULL,
  `status` varchar(32) NOT NULL,
  `description` mediumtext NOT NULL,
  `startedAt` bigint(20) NOT NULL,
  `etaAt` bigint(20) DEFAULT NULL,
  `resolvedAt` bigint(20) DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `outages_zip_resolvedAt` (`zip`,`resolvedAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `outages` VALUES
('cut','90012','internet','repairing','A cut cable.',1577836800000,NULL,NULL);
CREATE TABLE `payment_centers` (
  `id` varchar(64) NOT NULL,
  `facts` mediumtext NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `payment_centers` VALUES
('one','{\"lat\":34.05,\"lng\":-118.25,\"name\":\"Main Street Store\",\"address\":\"1 Main St\",\"hours\":\"Daily\",\"methods\":[\"Cash\"]}');
CREATE TABLE `payment_methods` (
  `id` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `slot` int(11) DEFAULT NULL,
  `standing` varchar(32) NOT NULL,
  `customerId` varchar(64) NOT NULL,
  `providerCardId` varchar(64) NOT NULL,
  `brand` varchar(64) NOT NULL,
  `last4` varchar(32) NOT NULL,
  `expMonth` int(11) NOT NULL,
  `expYear` int(11) NOT NULL,
  `isDefault` int(11) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `removeAt` bigint(20) DEFAULT NULL,
  `remindAt` bigint(20) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `payment_methods_accountId_providerCardId` (`accountId`,`providerCardId`),
  UNIQUE KEY `payment_methods_accountId_slot` (`accountId`,`slot`),
  KEY `payment_methods_removeAt` (`removeAt`),
  KEY `payment_methods_remindAt` (`remindAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `payment_methods` VALUES
('01a2fab1-87b4-737f-b2f3-4d7ba34a33e0','01a2fab1-8489-7255-aa7f-ef9800b97fab',1,'saved','account_01a2fab1-8489-7255-aa7f-ef9800b97fab','pm_f4a62b92cfd1f2214e77','Visa','4242',8,2049,1,1794772801030,NULL,2511446400000),
('01a2fab1-87ee-71c7-b584-84d7b5409f3d','01a2fab1-8492-77a6-a9f3-d8b66250bc8d',1,'saved','account_01a2fab1-8492-77a6-a9f3-d8b66250bc8d','pm_e64139e6ba7b9ae8b43f','Visa','4242',8,2049,1,1794772801088,NULL,2511446400000),
('01a2fab1-8823-73f7-8fed-c491f60413da','01a2fab1-8494-756c-8886-2ab7785f2e94',1,'saved','account_01a2fab1-8494-756c-8886-2ab7785f2e94','pm_c095b1e7045b8f847750','Visa','4242',8,2049,1,1794772801142,NULL,2511446400000),
('01a2fab1-8846-70be-9900-3832b1cada22','01a2fab1-8495-72bd-941d-20fdc67ddf67',1,'saved','account_01a2fab1-8495-72bd-941d-20fdc67ddf67','pm_509e9601ac1e8301708d','Visa','4242',8,2049,1,1794772801178,NULL,2511446400000),
('01a2fab1-886b-72cc-b969-53959d023a4d','01a2fab1-8497-7589-9081-1c0eeaa20d0c',1,'saved','account_01a2fab1-8497-7589-9081-1c0eeaa20d0c','pm_54cc773813fa58bfa560','Visa','4242',8,2049,1,1794772801214,NULL,2511446400000),
('01a2fab1-9087-77bf-aa1f-1948c3655aa6','01a2fab1-848e-742b-baa4-04029577bd70',1,'saved','account_01a2fab1-848e-742b-baa4-04029577bd70','pm_ee0b1865f00045166b22','Visa','4242',8,2049,1,1799524800412,NULL,2511446400000);
CREATE TABLE `payments` (
  `id` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `idempotencyKey` varchar(64) NOT NULL,
  `pendingAccountId` varchar(64) DEFAULT NULL,
  `amountCents` bigint(20) NOT NULL,
  `methodId` varchar(64) NOT NULL,
  `customerId` varchar(64) NOT NULL,
  `providerCardId` varchar(64) NOT NULL,
  `brand` varchar(64) NOT NULL,
  `last4` varchar(32) NOT NULL,
  `status` varchar(32) NOT NULL,
  `providerPaymentId` varchar(64) NOT NULL,
  `confirmationId` varchar(32) NOT NULL,
  `failureReason` mediumtext DEFAULT NULL,
  `appliedTo` mediumtext DEFAULT NULL,
  `balanceAfterCents` bigint(20) DEFAULT NULL,
  `reversedCents` bigint(20) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `lastSentAt` bigint(20) NOT NULL,
  `stuckSince` bigint(20) DEFAULT NULL,
  `settledAt` bigint(20) DEFAULT NULL,
  `recheckUntil` bigint(20) DEFAULT NULL,
  `checkAt` bigint(20) DEFAULT NULL,
  `exportSequence` bigint(20) DEFAULT NULL,
  `isAutopay` int(11) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `payments_accountId_idempotencyKey` (`accountId`,`idempotencyKey`),
  UNIQUE KEY `payments_providerPaymentId` (`providerPaymentId`),
  UNIQUE KEY `payments_confirmationId` (`confirmationId`),
  UNIQUE KEY `payments_pendingAccountId` (`pendingAccountId`),
  KEY `payments_accountId_createdAt` (`accountId`,`createdAt`),
  KEY `payments_checkAt` (`checkAt`),
  KEY `payments_exportSequence_id` (`exportSequence`,`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `payments` VALUES
('01a2fab1-8a5f-774e-a37f-fd28e380173a','01a2fab1-8492-77a6-a9f3-d8b66250bc8d','cbd19bfb-2974-4279-90ee-797ae562d6eb',NULL,7000,'01a2fab1-87ee-71c7-b584-84d7b5409f3d','account_01a2fab1-8492-77a6-a9f3-d8b66250bc8d','pm_e64139e6ba7b9ae8b43f','Visa','4242','completed','pay_VSCFAFC3MDM4FV65XW9MEVSQHX','A3FA-ETPV-3D',NULL,'November statement',5000,0,1796500800217,1796500800217,NULL,1796500800228,NULL,NULL,1796500800364,0),
('01a2fab1-8a84-777c-a1b4-eaf78e480476','01a2fab1-8492-77a6-a9f3-d8b66250bc8d','683b3142-1490-4f8b-8db6-8da3325d11ff',NULL,3000,'01a2fab1-87ee-71c7-b584-84d7b5409f3d','account_01a2fab1-8492-77a6-a9f3-d8b66250bc8d','pm_e64139e6ba7b9ae8b43f','Visa','4242','completed','pay_GJYGGW4QAE3AR7WFJB8GBY37MS','CRT8-8VWK-SM',NULL,'November statement',2000,0,1796500800255,1796500800255,NULL,1796500800265,NULL,NULL,1796500800365,0),
('01a2fab1-8aa2-723c-a3d0-80e2046ad857','01a2fab1-8492-77a6-a9f3-d8b66250bc8d','494de24b-647b-439e-8ae6-09e98aa1548c',NULL,2000,'01a2fab1-87ee-71c7-b584-84d7b5409f3d','account_01a2fab1-8492-77a6-a9f3-d8b66250bc8d','pm_e64139e6ba7b9ae8b43f','Visa','4242','completed','pay_VFWP3B8QTVA78QESCV9N8VFE8V','8D6Y-XBEX-Z8',NULL,'November statement',0,0,1796500800285,1796500800285,NULL,1796500800295,NULL,NULL,1796500800366,0),
('01a2fab1-8ad7-7726-835c-65e50d2ec7b4','01a2fab1-8494-756c-8886-2ab7785f2e94','d5199215-d246-48da-b208-91fe36dba78a',NULL,8000,'01a2fab1-8823-73f7-8fed-c491f60413da','account_01a2fab1-8494-756c-8886-2ab7785f2e94','pm_c095b1e7045b8f847750','Visa','4242','completed','pay_T3DVE79VHC4Q223QZGBKDQK6RN','KYNW-X8A6-4Y',NULL,'November statement',4000,3000,1796500800339,1796500800339,NULL,1796500800347,NULL,NULL,NULL,0),
('01a2fab1-8deb-776f-b73c-c18ab592ace6','01a2fab1-8495-72bd-941d-20fdc67ddf67','05398a2c-8fd1-4834-8603-64e86bfb4077',NULL,2000,'01a2fab1-8846-70be-9900-3832b1cada22','account_01a2fab1-8495-72bd-941d-20fdc67ddf67','pm_509e9601ac1e8301708d','Visa','4242','completed','pay_957PKQ7ABPJ8BVSMZFMGH95RBZ','KMY3-MZ64-9A',NULL,'December statement',10000,0,1799434800098,1799434800098,NULL,1799445900154,NULL,NULL,NULL,0),
('01a2fab1-903e-77c7-8750-e403ad7fe861','01a2fab1-8495-72bd-941d-20fdc67ddf67','fa128805-b5ab-4fe6-b0fc-91d2c344a26f','01a2fab1-8495-72bd-941d-20fdc67ddf67',10000,'01a2fab1-8846-70be-9900-3832b1cada22','account_01a2fab1-8495-72bd-941d-20fdc67ddf67','pm_509e9601ac1e8301708d','Visa','4242','pending','pay_E984M7WDXXVG8ZB6Y3SGNMVGXC','D2QZ-HM3E-JV',NULL,NULL,NULL,0,1799524800339,1799524800339,NULL,NULL,NULL,1799524805339,NULL,0);
CREATE TABLE `readings` (
  `accountId` varchar(64) NOT NULL,
  `date` varchar(10) NOT NULL,
  `hundredths` int(11) NOT NULL,
  PRIMARY KEY (`accountId`,`date`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `readings` VALUES
('01a2fab1-8489-7255-aa7f-ef9800b97fab','2027-01-01',3140),
('01a2fab1-8489-7255-aa7f-ef9800b97fab','2027-01-02',4425);
CREATE TABLE `refreshes` (
  `id` varchar(64) NOT NULL,
  `deviceId` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `status` varchar(32) NOT NULL,
  `failure` varchar(32) DEFAULT NULL,
  `managementAddress` varchar(64) DEFAULT NULL,
  `queued` int(11) DEFAULT NULL,
  `requestedAt` bigint(20) NOT NULL,
  `orderedAt` bigint(20) DEFAULT NULL,
  `uptimeBeforeMs` bigint(20) DEFAULT NULL,
  `finishedAt` bigint(20) DEFAULT NULL,
  `fixed` int(11) DEFAULT NULL,
  `probeAt` bigint(20) DEFAULT NULL,
  `expiresAt` bigint(20) DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `refreshes_deviceId_requestedAt` (`deviceId`,`requestedAt`),
  KEY `refreshes_queued_requestedAt` (`queued`,`requestedAt`),
  KEY `refreshes_probeAt` (`probeAt`),
  KEY `refreshes_expiresAt` (`expiresAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `refreshes` VALUES
('01a2fab1-90d5-7563-ab98-93c9cb528c94','01a2fab1-90af-77d8-8122-86972baf869d','01a2fab1-8489-7255-aa7f-ef9800b97fab','pending',NULL,NULL,1,1799524800489,NULL,NULL,NULL,NULL,NULL,1799525400489);
CREATE TABLE `sessions` (
  `id` varchar(64) NOT NULL,
  `userId` varchar(64) NOT NULL,
  `tokenHash` varchar(64) NOT NULL,
  `previousHash` varchar(64) DEFAULT NULL,
  `expiresAt` bigint(20) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `sessions_userId` (`userId`),
  KEY `sessions_expiresAt` (`expiresAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `sessions` VALUES
('01a2fab1-861a-7431-a422-37a5954c92e2','01a2fab1-8619-73fd-b0b5-71963367ccb6','UXGh8SkokkWNHZdHMVnNkFYu_TikapHQt-bC1j6owhA',NULL,1802548800624),
('01a2fab1-8649-777f-aeb9-f38de245634f','01a2fab1-8648-70b2-a25a-255064e9e1f7','8-LB5mIzyqvJljMN7zWIRUvuaAUpfLNpHKjntCwYxT4',NULL,1802548800671),
('01a2fab1-8674-7317-9bab-a997ed31d0a0','01a2fab1-8673-74bd-9eae-047780e36814','HfSNRO86j6EmV10mKUfmNbrKhTzyAYzi7cX-LFUkJWA',NULL,1802548800714),
('01a2fab1-869c-7433-8381-398a0aa47f69','01a2fab1-869b-710f-9777-52dc97a5d8b5','-9iS1Kv6T7f8Y76Dj28KIQ2wyhnsJdblbuoFf-f2Ijs',NULL,1802548800754),
('01a2fab1-86c2-7603-9737-93cba6b11184','01a2fab1-86c1-75b6-92d8-9051ed130c2e','Al5G6D1DJFjFGwsO7GiLfoI_-2KBc5Uom2FRwH4dImM',NULL,1802548800792),
('01a2fab1-86e8-7419-b4c1-834b0f732a03','01a2fab1-86e8-7419-b4c1-7c01ead937d0','TSNNSOhsAsV43r7t2jEgpMkByXXswLTGdh60gCq5nh4',NULL,1802548800831),
('01a2fab1-870f-7029-a620-7178369675e6','01a2fab1-870e-716a-b080-b961669856c4','OpgZx7mkBuwBMvs5Iz2WC00E4y0Jl0oA8WP2hD4nieg',NULL,1802548800869),
('01a2fab1-873e-70ac-8229-c1d31973f9d5','01a2fab1-873d-7588-aa30-a5f4ea230f2d','RPSiap_f6VQET8om38JJax38HLfWtv8YA3J1ZaLymxc',NULL,1802548800916),
('01a2fab1-8a53-747a-9660-f932363e4b75','01a2fab1-86c1-75b6-92d8-9051ed130c2e','8oVWR9z5wBKdboFCQ8eQ-FOW15x9w1rbSMeQd8m5mOE',NULL,1804276800209),
('01a2fab1-8acd-7746-8c2b-d5e4661868f4','01a2fab1-86e8-7419-b4c1-7c01ead937d0','z68RJrJzynbgXGk9XLqat5k6SdqZmt-bcCYnZAtrz80',NULL,1804276800331),
('01a2fab1-8d54-76fa-b490-3f25009f3fc6','01a2fab1-873d-7588-aa30-a5f4ea230f2d','CTky8Z6tvtAcNPdj4UE4Uh5kSzA8uEZtSiuSpl6Vfb8',NULL,1806609600270),
('01a2fab1-8de0-70f5-be73-57b21e05a9d5','01a2fab1-870e-716a-b080-b961669856c4','T1UWQmkZnOOPqqbYaF8lTMtxqK27kF2eLrMllJ3gQ9o',NULL,1807210800090),
('01a2fab1-9033-7578-abf0-1f2a304a1752','01a2fab1-870e-716a-b080-b961669856c4','8w9TMq2sSDzL_ob3gulJ7KvOWEF6CgFM60vu9t-tUe0',NULL,1807300800330),
('01a2fab1-9066-7468-8079-457ff0bb24c6','01a2fab1-8673-74bd-9eae-047780e36814','-J_RjjDKlfLHPAnEQHUew2FPzsZ401ZRmlLBmMezjzQ',NULL,1807300800381),
('01a2fab1-90c7-74eb-aa2f-9c58c8e25500','01a2fab1-8619-73fd-b0b5-71963367ccb6','WgraC-426DNUDWXTJHtvmANfxyavVgGbzswFSu8WUag',NULL,1807300800479),
('01a2fab1-915d-7708-a76f-c35a2787ddb8','01a2fab1-869b-710f-9777-52dc97a5d8b5','HPOrOjBhcXsJxPdPDZzcJl1x7iwA7DYxOnQx5e0QY9s',NULL,1807300800628);
CREATE TABLE `statements` (
  `id` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `periodStart` varchar(10) NOT NULL,
  `periodEnd` varchar(10) NOT NULL,
  `lineItems` mediumtext NOT NULL,
  `taxCents` bigint(20) NOT NULL,
  `totalCents` bigint(20) NOT NULL,
  `dueDate` varchar(10) NOT NULL,
  `revision` int(11) NOT NULL,
  `remainingCents` bigint(20) NOT NULL,
  `remainingDueDate` varchar(10) DEFAULT NULL,
  `remindAt` bigint(20) DEFAULT NULL,
  `inOpening` int(11) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `statements_accountId_periodStart` (`accountId`,`periodStart`),
  KEY `statements_remindAt` (`remindAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `statements` VALUES
('01a2fab1-85ad-759a-815b-37311d41c014','01a2fab1-848b-70bc-82c0-32424ae70120','2026-09-01','2026-09-30','[{\"label\":\"Internet 500\",\"amountCents\":11000}]',0,11000,'2026-10-20',0,3500,'2026-11-20',NULL,1),
('01a2fab1-85b3-777a-a402-0667f134718d','01a2fab1-848b-70bc-82c0-32424ae70120','2026-10-01','2026-10-31','[{\"label\":\"Internet 500\",\"amountCents\":11000}]',0,11000,'2026-11-20',0,11000,'2026-11-20',NULL,1),
('01a2fab1-893e-7792-b9ae-3affe50d6cfa','01a2fab1-8489-7255-aa7f-ef9800b97fab','2026-11-01','2026-11-30','[{\"label\":\"Internet 500\",\"amountCents\":10800}]',0,10800,'2026-12-20',1,0,NULL,NULL,NULL),
('01a2fab1-8949-70a6-bf99-4206fd391cc3','01a2fab1-848b-70bc-82c0-32424ae70120','2026-11-01','2026-11-30','[{\"label\":\"Internet 500\",\"amountCents\":12000}]',0,12000,'2026-12-20',0,12000,'2026-12-20',NULL,NULL),
('01a2fab1-8956-73fa-814b-d8b1ed80afe0','01a2fab1-8491-7171-b4b3-b885bf9d1857','2026-11-01','2026-11-30','[{\"label\":\"Internet 500\",\"amountCents\":12000}]',0,12000,'2026-12-20',0,12000,'2026-12-20',NULL,NULL),
('01a2fab1-895e-777c-9878-430b8ee7233c','01a2fab1-8492-77a6-a9f3-d8b66250bc8d','2026-11-01','2026-11-30','[{\"label\":\"Internet 500\",\"amountCents\":12000}]',0,12000,'2026-12-20',0,0,NULL,NULL,NULL),
('01a2fab1-8968-769d-b44d-c133857f84d2','01a2fab1-8494-756c-8886-2ab7785f2e94','2026-11-01','2026-11-30','[{\"label\":\"Internet 500\",\"amountCents\":12000}]',0,12000,'2026-12-20',0,7000,'2026-12-20',NULL,NULL),
('01a2fab1-8a17-711c-93c5-d283e7e470ff','01a2fab1-8491-7171-b4b3-b885bf9d1857','2026-11-03','2026-11-30','[{\"label\":\"Internet 500\",\"amountCents\":10800}]',0,10800,'2026-12-24',0,10800,'2026-12-24',NULL,NULL),
('01a2fab1-8cdc-7657-bd59-5f782c96e88f','01a2fab1-8489-7255-aa7f-ef9800b97fab','2026-12-01','2026-12-31','[{\"label\":\"Internet 500\",\"amountCents\":12000}]',0,12000,'2027-01-20',1,12000,'2027-01-20',1800205200000,NULL),
('01a2fab1-8ce5-77f6-b832-8d51d97480f9','01a2fab1-848e-742b-baa4-04029577bd70','2026-12-01','2026-12-31','[{\"label\":\"Internet 500\",\"amountCents\":12000},{\"label\":\"Technician visit\",\"amountCents\":5999}]',0,17999,'2027-01-20',0,17999,'2027-01-20',1800205200000,NULL),
('01a2fab1-8cf1-73fb-a5aa-fd42cb8f9a04','01a2fab1-8492-77a6-a9f3-d8b66250bc8d','2026-12-01','2026-12-31','[{\"label\":\"Internet 500\",\"amountCents\":12000}]',0,12000,'2027-01-20',0,3000,'2027-01-20',1800205200000,NULL),
('01a2fab1-8cfb-74e4-9283-a7a7b8c4f68c','01a2fab1-8495-72bd-941d-20fdc67ddf67','2026-12-01','2026-12-31','[{\"label\":\"Internet 500\",\"amountCents\":12000}]',0,12000,'2027-01-20',0,10000,'2027-01-20',1800205200000,NULL),
('01a2fab1-8fc9-75ab-a81b-d9c3d7ed4391','01a2fab1-8497-7589-9081-1c0eeaa20d0c','2026-12-01','2026-12-31','[{\"label\":\"Internet 500\",\"amountCents\":9500}]',0,9500,'2027-01-14',0,9500,'2027-01-14',1799686800000,NULL);
CREATE TABLE `text_consents` (
  `id` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `number` varchar(32) NOT NULL,
  `status` varchar(32) NOT NULL,
  `wording` mediumtext NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `exportSequence` bigint(20) DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `text_consents_exportSequence_id` (`exportSequence`,`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `text_consents` VALUES
('01a2fab1-9131-704e-a57d-8ff2709096ae','01a2fab1-8489-7255-aa7f-ef9800b97fab','2135550142','given','I agree to receive texts about my account from Cable Account at this number. Message and data rates may apply. Consent is not a condition of service, and I can withdraw it at any time.',1799524800582,NULL);
CREATE TABLE `throttles` (
  `key` varchar(255) CHARACTER SET ascii COLLATE ascii_general_ci NOT NULL,
  `points` int(11) NOT NULL DEFAULT 0,
  `expire` bigint(20) unsigned DEFAULT NULL,
  PRIMARY KEY (`key`),
  KEY `expire` (`expire`)
) ENGINE=InnoDB DEFAULT CHARSET=latin1 COLLATE=latin1_swedish_ci;
INSERT INTO `throttles` VALUES
('action:2cU1rlmHpdvxTDc7_TyjCOiPLp_fC12pR0tIdw5fPtg',1,1799503168250),
('action:9kLGoxawBmPpmKDRoifHWvg-5vzkJlKjxdODSVYc42s',1,1799503167960),
('action:bYMJ5HbTnPwsd4BWcCcvR71a1SRx86zQe0dkAyVWGdI',1,1799503168002),
('action:c5LtwcOUYNUCfqzdkpuzI9Ft9ha3ppMuxOuXu-JrgLk',1,1799503168361),
('action:fCKKv-a4lmz9WZNdmqGxvW3wqGQkhf8JT5ktnh8ko6E',1,1799503170578),
('action:gONIfOigAYsF9ASDlpVag1VOJwcEIzojDP5ftLEYg4w',1,1799503170764),
('action:HO1E0z2p_-cm9MG0GCZ7hIf1jpRTcZT8epy-afnpwiw',1,1799503168157),
('action:id0UqWGrKdAlpELvkZbkg9fImbYRo8AeypxXNJ8hLew',1,1799503168420),
('action:mPyWONS8qVsBMwCJLC4HW6O0rD6HhNbmq0SlbD-aiO0',1,1799503168463),
('action:PDDhSkI91CqRjgyI5Ad_bVr25Nk9AFVaGZFc964CTNw',1,1799503168195),
('action:qGKAmUNJXnkR3xOFn3xh3XIBpIQ2XdhHxD2bdQMVI1Q',1,1799503170777),
('action:S_MbLH3DOg7Wicg4-9VVOOziRYc9BI6NZYA1XJctS-w',1,1799503170828),
('action:TYiqlXei9TRMztr803Px-mbmoXVamnenS3yGvWn5_Xw',1,1799503167907),
('action:ubCSvlBqXKZ9GB5u0dBExdH3oeoZxlCRmHHIKR707U4',1,1799503171274),
('action:WwLMUOavHJ4OTS3zm1jb8Xh_Hg1TPS5qyNpYRKmylqg',1,1799503168121),
('action:Y617NWZ23Dp48_bYxYmFAd9TlvknSHIvR6Z-CC0_1-w',1,1799503169792),
('action:YP4NqoNe21VZgmKNuhF8M53ngNA4V0ccBULbjvmfr14',1,1799503168042),
('action:Z27B9xdBT1wl9SYvQAIA8tFqJ1Mqb_Z88ZzR30LIdTk',1,1799503168082),
('action:Z2gQ5cPTuIL7tJAyUw-OVWtB85oHoO4w0-Xi738itOs',1,1799503168497),
('address:EsoXtJryKJQ28wPgFmAwoh5SXSZuIJJnQzgBqP1AcaA',0,1799503167890),
('target:-asJ4PntA1wbFB0B6H1XJs7ySdpEqj3NG-mUIEBAurc',0,1799503168038),
('target:7bygeaYsRn0xjA9kAw0UpRWdPgyj1FtVu9AB7PlMuPU',0,1799503169117),
('target:Axt7MLzNaUAbwbVRULopIIz1fYvnLbdiAM0SP4_A11I',0,1799503170550),
('target:c78qA3EOyJHgKW1GlCPsqqiUTUSG3JG0IyyqnfHICY4',0,1799503168990),
('target:eitdyKO8vnwn6oICZv0AoLd-5RDf9fax4YJkMlb6dA4',0,1799503168153),
('target:IwN_G7WVUaRd3sJd4pa2CqZuyWVDc0QanXLxeuPskxA',0,1799503169764),
('target:KC6lhoQhp7wdkVCRC-VRs7MXcaU7kELR6EqQCxLb3ao',0,1799503167999),
('target:MH7K4ZNyGnPPESp-qGnNNAsoc5pKzs-ldLSZO3PO8go',0,1799503167893),
('target:NnE2Yq8xCzHiSXQkJf4k10Lq4DAEdVaGlSwy-uF03Co',0,1799503167954),
('target:OvXmb6SkGXf4jTAwGtuPElL18qtOdCgSGBVL8ct_6oc',0,1799503168190),
('target:oXfL4ZfAmbi0E95EKvcWN7JZG85VLu1QJiEj_5m-564',0,1799503170649),
('target:qIwDlCZp_w1FQF8DKTz6U4gn0XryXLTpf5L0MNVHh9g',0,1799503168078),
('target:wk1i6GKkCJH-rTh5nM5Oyoq7FuuCvTnqdgG5f8bprug',0,1799503170799),
('target:wtB7zZpTLnLfelpRYEDni4ZXm0T5ocBqwhE2FG46xw4',0,1799503169904),
('target:x9tSmKrGWTa9xCbr5ePXozIOzBILSnzSFqjPfhTPqIA',0,1799503168116);
CREATE TABLE `users` (
  `id` varchar(64) NOT NULL,
  `accountId` varchar(64) NOT NULL,
  `email` varchar(255) NOT NULL,
  `passwordHash` varchar(255) NOT NULL,
  `createdAt` bigint(20) NOT NULL,
  `notificationPrefs` varchar(255) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `users_accountId` (`accountId`),
  UNIQUE KEY `users_email` (`email`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
INSERT INTO `users` VALUES
('01a2fab1-8619-73fd-b0b5-71963367ccb6','01a2fab1-8489-7255-aa7f-ef9800b97fab','pat1@example.com','$argon2id$v=19$m=19456,t=2,p=1$EIekchVAA8pLCsu1fLXlEA$p93BHb1zyRQw7OWdW23TmkUG4Q+0iJLVPmZqD4+FbHw',1794772800619,'{\"appointment\":false,\"account\":true,\"billing\":true,\"dueDate\":true}'),
('01a2fab1-8648-70b2-a25a-255064e9e1f7','01a2fab1-848b-70bc-82c0-32424ae70120','pat2@example.com','$argon2id$v=19$m=19456,t=2,p=1$KJCzjqPZdmdrSrIyKm1iGQ$00FyNv5cItaaanhlI1jbt4JrAKTh2oaO1Rnfr79lXP0',1794772800667,NULL),
('01a2fab1-8673-74bd-9eae-047780e36814','01a2fab1-848e-742b-baa4-04029577bd70','pat3@example.com','$argon2id$v=19$m=19456,t=2,p=1$H7+Hsr5e/CbhwzZF2KfpCA$QMy8HziAW+ghVGpVED46rwFYvlTCASYduNEJY8IX6w0',1794772800710,NULL),
('01a2fab1-869b-710f-9777-52dc97a5d8b5','01a2fab1-8491-7171-b4b3-b885bf9d1857','pat4@example.com','$argon2id$v=19$m=19456,t=2,p=1$w7ygTkbf7U6qP3B3iTFQAg$NYukjq1WC4Pz0qzkGq/MG+Gt3xaCN0CtnZ/p5UM8N7Y',1794772800751,NULL),
('01a2fab1-86c1-75b6-92d8-9051ed130c2e','01a2fab1-8492-77a6-a9f3-d8b66250bc8d','pat5@example.com','$argon2id$v=19$m=19456,t=2,p=1$ayelKeQ3z4qffsSAwITURA$AWnJxaDyOkWsnqXCT5z6F4P+Yw/BzJNGF4q8/fjR7pQ',1794772800789,NULL),
('01a2fab1-86e8-7419-b4c1-7c01ead937d0','01a2fab1-8494-756c-8886-2ab7785f2e94','pat6@example.com','$argon2id$v=19$m=19456,t=2,p=1$dlWOoYHu/iy3vTXpy9RqVA$tCucM3mwTcDtOnqpcpYGfLehUWXZ3VFpW04Xjjvvm+0',1794772800828,NULL),
('01a2fab1-870e-716a-b080-b961669856c4','01a2fab1-8495-72bd-941d-20fdc67ddf67','pat7@example.com','$argon2id$v=19$m=19456,t=2,p=1$UtkfjpwcQxUvsJkCZupc7g$iL8tVWaKwx6Tar6IlEpP8kuSZgtb5ctDjng/agkh4J0',1794772800866,NULL),
('01a2fab1-873d-7588-aa30-a5f4ea230f2d','01a2fab1-8497-7589-9081-1c0eeaa20d0c','pat8@example.com','$argon2id$v=19$m=19456,t=2,p=1$wrIaS7uCdC1SJK+WzMQjUw$50qLIEgpHb+Rs2e3PNPqbXGOqXRFGSFAWB+P9/9r3RQ',1794772800905,NULL);
