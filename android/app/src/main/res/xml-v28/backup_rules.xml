<?xml version="1.0" encoding="utf-8"?>
<!-- API 28 to 30: the equivalent of data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="file" path="snapshot" requireFlags="clientSideEncryption" />
    <include domain="file" path="snapshot" requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="evidence" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
