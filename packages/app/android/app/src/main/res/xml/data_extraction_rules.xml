<?xml version="1.0" encoding="utf-8"?>
<!-- The journal and the sign-in token are databases. From Android 12, allowBackup no longer covers device transfer. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
    </device-transfer>
</data-extraction-rules>
