<resources>
    <string name="app_name">Keelway</string>
</resources>
