<tr>
  <td style="padding-bottom: 12px">
    <table role="presentation" cellpadding="0" cellspacing="0">
      <tr>
        <td
          style="padding: 8px; border-radius: 12px; background-color: #ffffff"
        >
          <img
            src="cid:$content_id"
            alt=""
            width="$width"
            height="$height"
            style="display: block"
          />
        </td>
      </tr>
    </table>
  </td>
</tr>
